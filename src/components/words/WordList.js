import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useCallback, useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {createSearch} from '../../domain/search';
import {SIZE} from '../../theme';
import AppText from '../ui/AppText';
import ListCell from '../ui/ListCell';
import TextField from '../ui/TextField';

const NONE = [];
const STAY_PUT = {disabled: true};
const Gap = () => <View style={styles.gap} />;

/**
 * A searchable list of `words` under a `header`, which steps aside during a search so that
 * results show above the keyboard. `renderRow` gets {word, onOpen, searching}.
 */
const WordList = ({words = NONE, header, empty, renderRow}) => {
  const navigation = useNavigation();
  const list = useRef();
  const [query, setQuery] = useState('');
  const search = useMemo(() => createSearch(words), [words]);
  const found = useMemo(() => search(query), [search, query]);
  const searching = query.trim() !== '';

  const handleOpen = useCallback(
    word => navigation.navigate('WordDetail', {wordId: word.id}),
    [navigation],
  );
  const handleSearch = text => {
    setQuery(text);
    list.current.scrollToOffset({offset: 0, animated: false});
  };

  return (
    <FlashList
      ref={list}
      data={found}
      renderItem={({item}) =>
        renderRow({word: item, onOpen: handleOpen, searching})
      }
      maintainVisibleContentPosition={STAY_PUT}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      drawDistance={120}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={
        <View style={styles.header}>
          {!searching && header}
          {words.length > 0 && (
            <TextField
              label="Search words"
              hideLabel
              placeholder="Search in Italian or English"
              testID="search"
              inputMode="search"
              clearButtonMode="always"
              autoCapitalize="none"
              autoCorrect={false}
              value={query}
              onChangeText={handleSearch}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        searching && words.length > 0 ? (
          <AppText tone="muted" center>
            No word here matches “{query.trim()}”.
          </AppText>
        ) : (
          empty
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  content: {paddingHorizontal: SIZE.gutter, paddingBottom: SIZE.gutter},
  header: {gap: 16, paddingTop: 4, paddingBottom: 12},
  gap: {height: 6},
});

export default WordList;
