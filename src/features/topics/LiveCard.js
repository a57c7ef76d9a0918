import {StyleSheet, View, useWindowDimensions} from 'react-native';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import CardFront from '../../components/card/CardFront';
import CardSurface from '../../components/card/CardSurface';
import Row from '../../components/ui/Row';
import {loadPracticePlan} from '../../db/plans';
import {describePlan} from '../../domain/descriptions';
import {promptFor} from '../../domain/prompts';
import {useStartStudy} from '../../store/useStartStudy';

/** The session's first card. A tap flips it and carries on in Study. */
const LiveCard = ({plan, latestPlan}) => {
  const {height} = useWindowDimensions();
  const startStudy = useStartStudy();
  const {card, session} = plan;
  const startLabel = session.steps.length > 0 ? 'Continue' : 'Start';
  const handleFlip = () => startStudy(latestPlan(), true);
  return (
    <View style={styles.live}>
      <CardSurface
        testID="first-card"
        style={{minHeight: Math.min(340, height / 3)}}
        onPress={handleFlip}>
        <CardFront
          word={card}
          prompt={promptFor(card)}
          practice={session.practice}
          onPress={handleFlip}
        />
      </CardSurface>
      <AppText variant="caption" tone="muted" center testID="plan">
        {describePlan(plan)}
      </AppText>
      <Row wrap gap={10}>
        <Button
          label={session.practice ? 'Start practice' : startLabel}
          testID="start"
          style={styles.start}
          onPress={() => startStudy(latestPlan())}
        />
        {!session.practice && (
          <Button
            kind="outline"
            label="Practise"
            testID="practise"
            style={styles.practise}
            onPress={() => startStudy(loadPracticePlan(session.scope))}
          />
        )}
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  live: {gap: 12},
  start: {flexGrow: 6},
  practise: {flexGrow: 1},
});

export default LiveCard;
