import {StyleSheet} from 'react-native';
import AppText from '../../components/ui/AppText';
import Row from '../../components/ui/Row';
import Tappable from '../../components/ui/Tappable';
import {useSession} from '../../store/sessionStore';
import {FILLS, RADIUS, RATING_FILLS, themed} from '../../theme';

export const RATING_HEIGHT = 60;

const RatingButtons = () => {
  const styles = useStyles();
  const ratings = useSession(state => state.card?.ratings) ?? [];
  const suggested = useSession(state => state.verdict?.rating);
  const waiting = useSession(state => !state.settled);
  const rate = useSession(state => state.rate);

  const buttons = ratings.map(({rating, label, interval}) => (
    <Tappable
      key={rating}
      rapid
      testID={`rate-${rating}`}
      aria-label={[label, interval, rating === suggested && 'suggested']
        .filter(Boolean)
        .join(', ')}
      disabled={waiting}
      style={[
        styles.button,
        {backgroundColor: FILLS[RATING_FILLS[rating]]},
        rating === suggested && styles.suggested,
      ]}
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
  ));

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

const useStyles = themed(colors =>
  StyleSheet.create({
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
    suggested: {borderWidth: 4, borderColor: colors.text, padding: 0},
  }),
);

export default RatingButtons;
