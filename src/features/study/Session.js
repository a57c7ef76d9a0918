import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import useIsSideways from '../../components/hooks/useIsSideways';
import Screen from '../../components/ui/Screen';
import {useSession} from '../../store/sessionStore';
import {SIZE} from '../../theme';
import AnswerControls from './AnswerControls';
import FirstLesson from './FirstLesson';
import Flashcard from './Flashcard';
import SessionBar from './SessionBar';
import SessionNotice from './SessionNotice';
import Summary from './Summary';
import useFinishedParam from './useFinishedParam';
import useStudyKeys from './useStudyKeys';

// Under these heights, which a keyboard leaves, a card shows only its question or its verdict.
const COMPACT_UNDER = {stacked: 420, sideways: 260};

const Session = () => {
  const ended = useSession(state => !state.card || state.stopped);
  const sideways = useIsSideways();
  const takesTyping = useSession(state => Boolean(state.card?.question.typed));
  const [isShort, setIsShort] = useState(false);
  const compact = isShort && takesTyping;
  const handleLayout = ({nativeEvent: {layout}}) =>
    setIsShort(
      layout.height < COMPACT_UNDER[sideways ? 'sideways' : 'stacked'],
    );
  useStudyKeys();
  useFinishedParam();
  return (
    <Screen fixed wide={sideways}>
      <SessionBar />
      <View style={styles.fill} onLayout={handleLayout}>
        <SessionNotice compact={compact} />
        {ended ? (
          <Summary />
        ) : (
          <GestureHandlerRootView
            style={[
              styles.table,
              sideways && styles.sideways,
              compact && styles.compact,
            ]}>
            <Flashcard compact={compact} />
            <View style={sideways && styles.side}>
              <FirstLesson />
              <AnswerControls compact={compact} />
            </View>
          </GestureHandlerRootView>
        )}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  table: {
    flex: 1,
    maxHeight: 920,
    marginVertical: 'auto',
    gap: 14,
    paddingHorizontal: SIZE.gutter,
    paddingTop: 12,
    paddingBottom: 6,
  },
  sideways: {flexDirection: 'row', paddingBottom: 12},
  compact: {gap: 6, paddingTop: 4, paddingBottom: 4},
  // At least as wide as the six accent keys.
  side: {width: '42%', minWidth: 284, justifyContent: 'center'},
});

export default Session;
