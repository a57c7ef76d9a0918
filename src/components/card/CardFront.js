import {Pressable, ScrollView, StyleSheet} from 'react-native';
import AppText from '../ui/AppText';
import Bubble from '../ui/Bubble';
import CardTools from './CardTools';
import Headword from './Headword';

/** A card's question. `compact` leaves out all else, for the room above a keyboard. */
const CardFront = ({
  card,
  compact,
  actions,
  termProps,
  personProps,
  onPress,
}) => {
  const {word, badge, question} = card;
  const {label, prompt, person, hint, spokenFirst} = question;
  return (
    <>
      {!compact && (
        <CardTools word={word} spoken={spokenFirst} actions={actions}>
          {badge && <Bubble label={badge} />}
          <AppText variant="caption" tone="muted" bold>
            {question.level ?? word.level}
          </AppText>
        </CardTools>
      )}
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scroll}>
        {/* A phone scrolls only when the pressable that takes the touch is inside. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={[styles.middle, !compact && styles.roomy]}
          onPress={onPress}>
          {label && (
            <AppText
              variant={compact ? 'caption' : 'subhead'}
              tone="link"
              bold
              center>
              {label}
            </AppText>
          )}
          <Headword
            {...prompt}
            variant={compact ? 'title' : 'headword'}
            {...termProps}
          />
          {person && (
            <AppText
              variant={compact ? 'title' : 'figure'}
              center
              {...personProps}>
              {person}
            </AppText>
          )}
          {hint ? (
            <AppText variant={compact ? 'caption' : 'body'} tone="muted" center>
              {label ? hint : `(${hint})`}
            </AppText>
          ) : null}
        </Pressable>
      </ScrollView>
      {!compact && (
        <AppText
          variant="caption"
          tone="muted"
          center
          aria-hidden
          style={styles.foot}>
          Tap to flip
        </AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  scroll: {flexGrow: 1},
  middle: {flexGrow: 1, justifyContent: 'center', outlineWidth: 0},
  roomy: {gap: 4, padding: 8},
  foot: {paddingTop: 4, paddingBottom: 6},
});

export default CardFront;
