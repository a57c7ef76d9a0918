import {StyleSheet, View} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import CardFront from '../../components/card/CardFront';
import CardSurface from '../../components/card/CardSurface';
import {ANNOUNCED} from '../../services/screenReader';
import {useSessionStore} from '../../store/sessionStore';
import CardBack from './CardBack';
import {currentPrompt} from './currentPrompt';
import Flip from './Flip';
import Swipe from './Swipe';
import useCardSounds from './useCardSounds';

/** The answer is not mounted until the flip, so no frame and no screen reader can give it away. */
const Flashcard = () => {
  const view = useSessionStore(
    useShallow(({session, card, mode, flipped}) => ({
      session,
      card,
      mode,
      flipped,
    })),
  );
  const flip = useSessionStore(state => state.flip);
  const rate = useSessionStore(state => state.rate);
  const {session, card, flipped} = view;
  const {practice} = session;
  const prompt = currentPrompt(view);
  useCardSounds(prompt, flipped, session);

  const front = {word: card, prompt, practice};
  return (
    <View style={styles.slot}>
      <Swipe enabled={flipped} practice={practice} onRate={rate}>
        <Flip
          flipped={flipped}
          leavingFace={
            <CardSurface style={styles.face}>
              <CardFront {...front} />
            </CardSurface>
          }>
          <CardSurface
            testID="card"
            style={styles.face}
            onPress={flipped ? undefined : flip}>
            {flipped ? (
              <CardBack word={card} prompt={prompt} />
            ) : (
              <CardFront
                {...front}
                termProps={{testID: 'card-term', ...ANNOUNCED}}
                onPress={flip}
              />
            )}
          </CardSurface>
        </Flip>
      </Swipe>
    </View>
  );
};

const styles = StyleSheet.create({
  slot: {flex: 1, maxHeight: 640},
  face: {flex: 1},
});

export default Flashcard;
