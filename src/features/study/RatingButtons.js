import {StyleSheet} from 'react-native';
import AppText from '../../components/ui/AppText';
import Row from '../../components/ui/Row';
import Tappable from '../../components/ui/Tappable';
import {intervalLabel} from '../../domain/scheduler';
import {useSessionStore} from '../../store/sessionStore';
import {FILLS, RADIUS} from '../../theme';
import {ratingLook, ratingsOffered} from './ratingLook';

export const RATING_HEIGHT = 60;

const RatingButtons = ({waiting}) => {
  const practice = useSessionStore(state => state.session.practice);
  const card = useSessionStore(state => state.card);
  const rate = useSessionStore(state => state.rate);

  const buttons = ratingsOffered(practice).map(rating => {
    const {label, fill} = ratingLook(rating, practice);
    const interval = !practice && intervalLabel(card.progress, rating);
    return (
      <Tappable
        key={rating}
        testID={`rate-${rating}`}
        aria-label={interval ? `${label}, ${interval}` : label}
        disabled={waiting}
        style={[styles.button, {backgroundColor: FILLS[fill]}]}
        onPress={() => rate(rating)}>
        <AppText variant="subhead" tone="onFill" center style={styles.label}>
          {label}
        </AppText>
        {interval && (
          <AppText variant="caption" tone="onFill">
            {interval}
          </AppText>
        )}
      </Tappable>
    );
  });

  // In two pairs, so that large text wraps to two rows of two.
  const middle = buttons.length / 2;
  return (
    <Row wrap gap={6}>
      <Row gap={6} style={styles.half}>
        {buttons.slice(0, middle)}
      </Row>
      <Row gap={6} style={styles.half}>
        {buttons.slice(middle)}
      </Row>
    </Row>
  );
};

const styles = StyleSheet.create({
  half: {flexGrow: 1, minWidth: '47%'},
  label: {minWidth: 56},
  button: {
    flexGrow: 1,
    minHeight: RATING_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 4,
    borderRadius: RADIUS.button,
  },
});

export default RatingButtons;
