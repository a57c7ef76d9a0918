import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/ui/AppText';
import {SIZE} from '../../theme';
import PreviewRow from './PreviewRow';

const ABOVE_CHOICES = 5;
const PREVIEWED = 20;

const keyOf = row => String(row.line);
const renderRow = ({item}) => <PreviewRow row={item} />;

const splitRows = rows => {
  const words = rows.filter(({kind}) => kind === 'valid' || kind === 'invalid');
  const endOf = count => words[count]?.line ?? Infinity;
  const later = rows.filter(row => row.line >= endOf(ABOVE_CHOICES));
  return {
    first: rows.filter(row => row.line < endOf(ABOVE_CHOICES)),
    rest: later.filter(
      row => row.line < endOf(PREVIEWED) || row.kind !== 'valid',
    ),
    isWhole: words.length <= PREVIEWED,
  };
};

/** The first rows between `summary` and the choices in `children`, so that a misreading shows at once. */
const PreviewRows = ({rows, summary, children}) => {
  const {first, rest, isWhole} = useMemo(() => splitRows(rows), [rows]);
  return (
    <FlashList
      data={rest}
      keyExtractor={keyOf}
      renderItem={renderRow}
      drawDistance={2400}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {summary}
          <View>
            {first.map(row => (
              <PreviewRow key={keyOf(row)} row={row} />
            ))}
          </View>
          {children}
          {rest.length > 0 && (
            <AppText variant="subhead" role="heading" aria-level={2}>
              {isWhole
                ? 'The other rows'
                : `The rest of the first ${PREVIEWED}, and all skipped rows`}
            </AppText>
          )}
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  content: {paddingHorizontal: SIZE.gutter},
  header: {gap: 10, paddingTop: 4, paddingBottom: 8},
});

export default PreviewRows;
