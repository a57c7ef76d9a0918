import {StyleSheet, View, useWindowDimensions} from 'react-native';
import CardFront from '../../components/card/CardFront';
import CardSurface from '../../components/card/CardSurface';
import LimitButton from '../../components/card/LimitButton';
import useStartStudy from '../../components/hooks/useStartStudy';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Row from '../../components/ui/Row';
import {describeChoice, describePlan} from '../../domain/descriptions';
import {peekQuery} from '../../store/queries';

// Under this height, Start comes straight after the card so as to be in view.
const LOW_UNDER = 360;

/** The session's first card. A tap flips it and carries on in Study. */
const LiveCard = ({plan, card, loadLatest}) => {
  const {height} = useWindowDimensions();
  const startStudy = useStartStudy();
  const {session, rest} = plan;
  const startLabel = session.savedSteps > 0 ? 'Continue' : 'Start';
  // A plan that has just gone stale is not handed over, and Study loads its own.
  const open = flipped =>
    startStudy(session.scope, {plan: peekQuery(loadLatest)?.data, flipped});
  const handleFlip = () => open(true);
  const isLow = height < LOW_UNDER;
  const caption = (
    <AppText variant="caption" tone="muted" center testID="plan">
      {describePlan(plan)}
    </AppText>
  );
  return (
    <View style={styles.live}>
      <CardSurface
        testID="first-card"
        style={{minHeight: Math.min(340, height / 3)}}
        onPress={handleFlip}>
        <CardFront card={card} onPress={handleFlip} />
      </CardSurface>
      {!isLow && caption}
      <Row wrap gap={10}>
        <Button
          label={rest ? 'Start practice' : startLabel}
          testID="start"
          style={styles.start}
          onPress={() => open(false)}
        />
        {!rest && (
          <Button
            kind="outline"
            label="Practise"
            testID="practise"
            style={styles.practise}
            onPress={() => startStudy(session.scope, {practice: true})}
          />
        )}
      </Row>
      {isLow && caption}
      {!rest && session.savedSteps === 0 && (
        <AppText variant="caption" tone="muted" center>
          {describeChoice('Start')}
        </AppText>
      )}
      {rest?.isAtLimit && <LimitButton />}
    </View>
  );
};

const styles = StyleSheet.create({
  live: {gap: 12},
  start: {flexGrow: 6},
  practise: {flexGrow: 1},
});

export default LiveCard;
