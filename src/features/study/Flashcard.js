import {StyleSheet} from 'react-native';
import CardFront from '../../components/card/CardFront';
import CardSurface from '../../components/card/CardSurface';
import {ANNOUNCED} from '../../services/screenReader';
import {useSession} from '../../store/sessionStore';
import CardBack from './CardBack';
import Flip from './Flip';
import GuideButton from './GuideButton';
import Swipe from './Swipe';
import useCardSounds from './useCardSounds';

const TERM = {testID: 'card-term', ...ANNOUNCED};
const PERSON = {testID: 'card-person'};

/** The answer is not mounted until the flip, so no frame and no screen reader can give it away. */
const Flashcard = ({compact}) => {
  const card = useSession(state => state.card);
  const flipped = useSession(state => state.flipped);
  const verdict = useSession(state => state.verdict);
  const step = useSession(state => state.session.steps.length);
  const flip = useSession(state => state.flip);
  const rate = useSession(state => state.rate);
  useCardSounds(card.question, flipped, verdict, step);

  const face = [styles.face, compact && styles.compact];
  return (
    <Swipe enabled={flipped} ratings={card.ratings} onRate={rate}>
      <Flip
        flipped={flipped}
        leavingFace={
          <CardSurface style={face}>
            <CardFront card={card} compact={compact} />
          </CardSurface>
        }>
        <CardSurface
          testID="card"
          style={face}
          onPress={flipped ? undefined : flip}>
          {flipped ? (
            <CardBack card={card} verdict={verdict} compact={compact} />
          ) : (
            <CardFront
              card={card}
              compact={compact}
              actions={<GuideButton tense={card.question.tense} />}
              termProps={TERM}
              personProps={PERSON}
              onPress={flip}
            />
          )}
        </CardSurface>
      </Flip>
    </Swipe>
  );
};

const styles = StyleSheet.create({
  face: {flex: 1},
  compact: {paddingVertical: 6},
});

export default Flashcard;
