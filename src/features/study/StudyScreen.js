import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import Screen from '../../components/ui/Screen';
import {useSessionStore} from '../../store/sessionStore';
import {SIZE} from '../../theme';
import AnswerControls from './AnswerControls';
import Flashcard from './Flashcard';
import SessionBar from './SessionBar';
import SessionNotice from './SessionNotice';
import Summary from './Summary';
import useStudyKeys from './useStudyKeys';

// A phone on its side has no height for buttons under the card.
const STACKED_FROM = 480;

const StudyScreen = () => {
  const ended = useSessionStore(state => !state.card || state.stopped);
  const {width, height} = useWindowDimensions();
  const sideways = height < STACKED_FROM && width > height;
  useStudyKeys();
  return (
    <Screen fixed wide={sideways}>
      <SessionBar />
      <SessionNotice />
      {ended ? (
        <Summary />
      ) : (
        <GestureHandlerRootView
          style={[styles.table, sideways && styles.sideways]}>
          <Flashcard />
          <View style={sideways && styles.side}>
            <AnswerControls />
          </View>
        </GestureHandlerRootView>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  table: {
    flex: 1,
    justifyContent: 'center',
    gap: 14,
    paddingHorizontal: SIZE.gutter,
    paddingTop: 12,
    paddingBottom: 6,
  },
  sideways: {flexDirection: 'row', paddingBottom: 12},
  side: {width: '42%', justifyContent: 'center'},
});

export default StudyScreen;
