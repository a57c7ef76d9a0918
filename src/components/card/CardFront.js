import {Pressable, ScrollView, StyleSheet} from 'react-native';
import {speakableText} from '../../domain/prompts';
import AppText from '../ui/AppText';
import Bubble from '../ui/Bubble';
import CardTools from './CardTools';
import Headword from './Headword';

const CardFront = ({word, prompt, practice, termProps, onPress}) => (
  <>
    <CardTools word={word} spoken={speakableText(prompt, false)}>
      {practice && <Bubble label="Practice" fill="cyan" />}
      {!practice && word.status === 'new' && <Bubble label="New" />}
      <AppText variant="caption" tone="muted" bold>
        {word.level}
      </AppText>
    </CardTools>
    <ScrollView tabIndex={0} contentContainerStyle={styles.scroll}>
      {/* A phone scrolls only when the pressable that takes the touch is inside. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={styles.middle}
        onPress={onPress}>
        <Headword {...prompt.question} {...termProps} />
        {prompt.hint && (
          <AppText tone="muted" center>
            ({prompt.hint})
          </AppText>
        )}
      </Pressable>
    </ScrollView>
    <AppText
      variant="caption"
      tone="muted"
      center
      aria-hidden
      style={styles.foot}>
      Tap to flip
    </AppText>
  </>
);

const styles = StyleSheet.create({
  scroll: {flexGrow: 1},
  middle: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 4,
    padding: 8,
    outlineWidth: 0,
  },
  foot: {paddingTop: 4, paddingBottom: 6},
});

export default CardFront;
