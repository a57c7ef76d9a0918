import {useContext} from 'react';
import {StyleSheet} from 'react-native';
import AppText, {LargeType} from '../../components/ui/AppText';
import Bubble from '../../components/ui/Bubble';
import Button from '../../components/ui/Button';
import Labelled from '../../components/ui/Labelled';
import Panel from '../../components/ui/Panel';
import Row from '../../components/ui/Row';
import useStartStudy from '../../components/hooks/useStartStudy';
import {describeOutlook} from '../../domain/descriptions';
import {DUE_SCOPE} from '../../domain/scopes';
import {useIsKindActive} from '../../store/settingsStore';

const DuePanel = ({counts, allowance, now}) => {
  const startStudy = useStartStudy();
  const isLarge = useContext(LargeType);
  const outlook = describeOutlook(counts, now, useIsKindActive('recall'));
  if (counts.due === 0) {
    return (
      <Panel row style={isLarge && styles.large}>
        <Bubble icon="checkmark" fill="green" size={isLarge ? 72 : 48} />
        <Labelled
          title="Nothing due – start a topic"
          detail={outlook ?? 'Words you study come back here for review.'}
          note={
            allowance === 0 &&
            'Today’s new words are done. You can still practise.'
          }
        />
      </Panel>
    );
  }
  return (
    <Panel style={isLarge && styles.large}>
      <Row gap={14}>
        <AppText
          testID="due-count"
          variant="count"
          maxFontSizeMultiplier={1.3}
          style={styles.count}>
          {counts.due}
        </AppText>
        <Labelled
          title={counts.due === 1 ? 'card due today' : 'cards due today'}
          detail={outlook}
        />
      </Row>
      {counts.hasBacklog ? (
        <AppText variant="caption" bold>
          Catch up before new words. You can stop at any card.
        </AppText>
      ) : null}
      <Button
        label="Review now"
        testID="review-now"
        onPress={() => startStudy(DUE_SCOPE)}
      />
    </Panel>
  );
};

const styles = StyleSheet.create({
  count: {flexShrink: 0, paddingLeft: 4},
  large: {gap: 24, padding: 24, paddingVertical: 36},
});

export default DuePanel;
