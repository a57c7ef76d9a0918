import {StyleSheet, View} from 'react-native';
import AppText from '../../components/ui/AppText';
import {useSession} from '../../store/sessionStore';

// The front and the back of a learner's first three cards.
const LINES = [
  [
    'Think what it means, then flip the card.',
    'Again if you did not know it. Otherwise say how hard it was to remember.',
  ],
  [
    'Mark mastered is for a word that you already know well.',
    'A new word waits 1 day after Hard, Good or Easy. Later, easy words wait longer.',
  ],
  [
    'Again brings a word back in a moment, until you have it.',
    'Each button says when the word comes back.',
  ],
];

const STRESS = 'A line under a vowel shows where the stress falls.';

const lineFor = ({session, card, flipped}) => {
  const index = session.earlierRatings + session.steps.length;
  if (!card?.takesMarks || !LINES[index]) {
    return null;
  }
  const [front, back] = LINES[index];
  const explainsStress = index !== 1 && card.question.prompt.stress.length > 0;
  return flipped ? back : (explainsStress && STRESS) || front;
};

const FirstLesson = () => {
  const line = useSession(lineFor);
  return (
    line && (
      <View style={styles.lesson}>
        <AppText variant="caption" tone="muted" center testID="first-lesson">
          {line}
        </AppText>
      </View>
    )
  );
};

const styles = StyleSheet.create({
  lesson: {minHeight: 48, justifyContent: 'center', paddingBottom: 8},
});

export default FirstLesson;
