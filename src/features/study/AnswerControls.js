import {StyleSheet, View} from 'react-native';
import MarkButtons from '../../components/card/MarkButtons';
import Button from '../../components/ui/Button';
import {useSession} from '../../store/sessionStore';
import AnswerField from './AnswerField';
import PracticeModes from './PracticeModes';
import RatingButtons, {RATING_HEIGHT} from './RatingButtons';

// In a browser, a press on a button would take the focus, and with it the keyboard, from the field.
const keepKeyboard = event =>
  event.target.tagName === 'INPUT' || event.preventDefault();

const ShowAnswer = props => {
  const hasTyped = useSession(state => state.typed.trim() !== '');
  const waiting = useSession(state => !state.settled);
  const flip = useSession(state => state.flip);
  return (
    <Button
      rapid
      label={hasTyped ? 'Check' : 'Show answer'}
      testID="show-answer"
      waiting={waiting}
      onPress={flip}
      {...props}
    />
  );
};

const Marks = () => (
  <MarkButtons
    waiting={useSession(state => !state.settled)}
    onMark={useSession(state => state.answer)}
  />
);

const AnswerControls = ({compact}) => {
  const flipped = useSession(state => state.flipped);
  const takesTyping = useSession(state => Boolean(state.card?.question.typed));
  const takesMarks = useSession(state => state.card?.takesMarks);
  return (
    <View
      style={takesMarks ? styles.tight : !compact && styles.loose}
      onMouseDown={keepKeyboard}>
      {takesTyping && <AnswerField aside={compact && <ShowAnswer small />} />}
      {flipped ? (
        <RatingButtons />
      ) : (
        !compact && <ShowAnswer style={styles.show} />
      )}
      {takesMarks && <Marks />}
      {!compact && <PracticeModes />}
    </View>
  );
};

const styles = StyleSheet.create({
  tight: {gap: 4},
  loose: {gap: 10, paddingBottom: 6},
  show: {minHeight: RATING_HEIGHT},
});

export default AnswerControls;
