import {StyleSheet, View} from 'react-native';
import Button from '../../components/ui/Button';
import MarkButtons from '../../components/card/MarkButtons';
import {useSessionStore} from '../../store/sessionStore';
import PracticeModes from './PracticeModes';
import RatingButtons, {RATING_HEIGHT} from './RatingButtons';

const AnswerControls = () => {
  const practice = useSessionStore(state => state.session.practice);
  const flipped = useSessionStore(state => state.flipped);
  const waiting = useSessionStore(state => !state.settled);
  const flip = useSessionStore(state => state.flip);
  const answer = useSessionStore(state => state.answer);
  return (
    <View style={practice ? styles.practice : styles.study}>
      {flipped ? (
        <RatingButtons waiting={waiting} />
      ) : (
        <Button
          label="Show answer"
          testID="show-answer"
          waiting={waiting}
          style={styles.show}
          onPress={flip}
        />
      )}
      {practice ? (
        <PracticeModes hasVerbs={practice.hasVerbs} />
      ) : (
        <MarkButtons waiting={waiting} onMark={answer} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  study: {gap: 4},
  practice: {gap: 10, paddingBottom: 6},
  show: {minHeight: RATING_HEIGHT},
});

export default AnswerControls;
