import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/ui/AppText';
import Panel from '../../components/ui/Panel';
import {RADIUS, SIZE} from '../../theme';

const PREVIEWED = 20;

const renderRow = ({item: {line, term, translation, problem}}) => (
  <Panel accessible testID="preview-row" style={styles.row}>
    <AppText lang="it" bold numberOfLines={2}>
      {term || '–'}
    </AppText>
    <AppText variant="caption" tone="muted" numberOfLines={2}>
      {translation || '–'}
    </AppText>
    {problem && (
      <AppText variant="caption" tone="danger" bold>
        Row {line} is skipped: {problem}
      </AppText>
    )}
  </Panel>
);

/** The first rows of the file and every invalid row after them, under `children`. */
const PreviewRows = ({rows, children}) => {
  const shown = useMemo(
    () => rows.filter((row, index) => index < PREVIEWED || row.problem),
    [rows],
  );
  const title = [
    rows.length > PREVIEWED ? `First ${PREVIEWED} rows` : 'All rows',
    shown.length > PREVIEWED && ' and all invalid rows',
  ];
  return (
    <FlashList
      data={shown}
      keyExtractor={row => String(row.line)}
      renderItem={renderRow}
      drawDistance={1600}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <AppText variant="subhead" role="heading" aria-level={2}>
            {title}
          </AppText>
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  content: {paddingHorizontal: SIZE.gutter},
  header: {gap: 12, paddingTop: 4, paddingBottom: 8},
  row: {gap: 0, marginBottom: 6, paddingVertical: 8, borderRadius: RADIUS.row},
});

export default PreviewRows;
