import {StyleSheet, View} from 'react-native';
import Labelled from '../../components/ui/Labelled';
import MasteryPills from '../../components/ui/MasteryPills';
import Panel from '../../components/ui/Panel';
import {countOf, formatCount} from '../../domain/text';

const LevelsPanel = ({byLevel}) => (
  <Panel title="Levels">
    {Object.entries(byLevel).map(([level, totals]) => (
      <View
        key={level}
        accessible
        testID={`stats-${level}`}
        style={styles.level}>
        <Labelled
          variant="body"
          title={`${level} · ${countOf(totals.count, 'word')}`}
          detail={`${formatCount(totals.learning + totals.mastered)} started, ${formatCount(totals.mastered)} mastered`}
        />
        <MasteryPills {...totals} />
      </View>
    ))}
  </Panel>
);

const styles = StyleSheet.create({level: {gap: 2}});

export default LevelsPanel;
