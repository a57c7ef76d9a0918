import {useCallback} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import QueryFallback from '../../components/ui/QueryFallback';
import Row from '../../components/ui/Row';
import Screen from '../../components/ui/Screen';
import WordList from '../../components/words/WordList';
import {deleteWord, loadList} from '../../db/lists';
import {loadWords} from '../../db/words';
import {describeChoice, describeList} from '../../domain/descriptions';
import {listScope} from '../../domain/scopes';
import {tryToSave, showToast} from '../../store/toastStore';
import {useLiveQuery} from '../../store/useLiveQuery';
import useStartStudy from '../../components/hooks/useStartStudy';
import ListActions from './ListActions';
import SwipeableWord from './SwipeableWord';

const loadListWithWords = async id => {
  const list = await loadList(id);
  return list && {list, words: await loadWords(listScope(list))};
};

const deleteWithUndo = ({id, storedTerm}) =>
  tryToSave(
    deleteWord(id, Date.now()).then(undo =>
      showToast(`Deleted “${storedTerm}”`, undo),
    ),
  );

const ListEditorScreen = ({navigation, route}) => {
  const {listId} = route.params;
  const query = useLiveQuery(
    useCallback(() => loadListWithWords(listId), [listId]),
  );
  const startStudy = useStartStudy();
  if (!query.data) {
    return (
      <Screen title="" fixed>
        <QueryFallback {...query} />
      </Screen>
    );
  }
  const {list, words} = query.data;

  return (
    <Screen
      title={list.name}
      fixed
      actions={<ListActions list={list} />}
      footer={
        <Row wrap gap={10}>
          <Button
            kind={list.count > 0 ? 'outline' : 'primary'}
            label="Add word"
            testID="add-word"
            style={styles.action}
            onPress={() => navigation.navigate('WordForm', {listId})}
          />
          {list.count > 0 && (
            <>
              <Button
                kind="outline"
                label="Practise"
                testID="practise"
                style={styles.action}
                onPress={() => startStudy(listScope(list), {practice: true})}
              />
              <Button
                label="Study"
                testID="study-list"
                style={styles.action}
                onPress={() => startStudy(listScope(list))}
              />
            </>
          )}
        </Row>
      }>
      <GestureHandlerRootView>
        <WordList
          words={words}
          header={
            list.count > 0 && (
              <AppText variant="caption" tone="muted" testID="list-count">
                {describeList(list)}. Swipe a word left, or open it, to delete
                it. {describeChoice('Study')}
              </AppText>
            )
          }
          empty={
            <EmptyState
              icon="create"
              title="No words yet"
              message="Add the first word to this list."
            />
          }
          renderRow={row => (
            // The key stops a recycled row from inheriting an open swipe.
            <SwipeableWord
              key={row.word.id}
              {...row}
              onDelete={deleteWithUndo}
            />
          )}
        />
      </GestureHandlerRootView>
    </Screen>
  );
};

const styles = StyleSheet.create({action: {flexGrow: 1, minWidth: '30%'}});

export default ListEditorScreen;
