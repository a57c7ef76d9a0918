import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {MOST_MATCHES} from '../../domain/search';
import AppText from '../ui/AppText';
import QueryFallback from '../ui/QueryFallback';
import Rows from '../ui/Rows';
import TextField from '../ui/TextField';
import NoMatch from './NoMatch';
import WordRow from './WordRow';
import useSearch from './useSearch';

const NONE = [];
const plainRow = props => <WordRow {...props} />;
const typeOf = item => typeof item;

/**
 * A searchable list of `words` under a `header`, which steps aside during a search so that
 * results show above the keyboard. `renderRow` gets {word, onOpen, query}. With `reachesOut`,
 * matches from the rest of the app follow, and with `autoFocus` the search is all there is.
 */
const WordList = ({
  words = NONE,
  header,
  empty,
  renderRow = plainRow,
  reachesOut,
  autoFocus,
}) => {
  const navigation = useNavigation();
  const list = useRef();
  const [text, setText] = useState('');
  const [isInUse, setIsInUse] = useState(autoFocus);
  const query = text.trim();
  const {here, elsewhere, everywhere} = useSearch(words, query, {
    isInUse: isInUse || query !== '',
    reachesOut,
  });
  const items = useMemo(
    () =>
      elsewhere?.length > 0
        ? here.concat(autoFocus ? [] : 'Elsewhere in the app', elsewhere)
        : here,
    [here, elsewhere, autoFocus],
  );

  const handleOpen = useCallback(
    word => navigation.navigate('WordDetail', {wordId: word.id}),
    [navigation],
  );
  const handleSearch = typed => {
    setText(typed);
    list.current.scrollToOffset({offset: 0, animated: false});
  };
  const renderItem = ({item, index}) =>
    typeof item === 'string' ? (
      <AppText bold role="heading" aria-level={2} style={styles.heading}>
        {item}
      </AppText>
    ) : (
      (index < here.length ? renderRow : plainRow)({
        word: item,
        onOpen: handleOpen,
        query,
      })
    );
  const noMatch =
    reachesOut && !elsewhere ? (
      <QueryFallback {...everywhere} />
    ) : (
      <NoMatch query={query} />
    );

  return (
    <Rows
      ref={list}
      data={items}
      renderItem={renderItem}
      getItemType={typeOf}
      header={
        <>
          {!query && header}
          {(autoFocus || words.length > 0) && (
            <TextField
              label="Search words"
              hideLabel
              placeholder="Search in Italian or English"
              testID="search"
              inputMode="search"
              clearButtonMode="always"
              autoCapitalize="none"
              autoCorrect={false}
              autoFocus={autoFocus}
              value={text}
              onFocus={() => setIsInUse(true)}
              onBlur={() => setIsInUse(autoFocus)}
              onChangeText={handleSearch}
            />
          )}
        </>
      }
      ListFooterComponent={
        query &&
        [here, elsewhere].some(each => each?.length >= MOST_MATCHES) ? (
          <AppText tone="muted" center style={styles.heading}>
            There are more. Keep typing to narrow them down.
          </AppText>
        ) : null
      }
      ListEmptyComponent={query ? noMatch : empty}
    />
  );
};

const styles = StyleSheet.create({heading: {paddingTop: 8}});

export default WordList;
