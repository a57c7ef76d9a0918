import {StyleSheet, View} from 'react-native';
import Choices from '../../components/ui/Choices';
import {LEVELS} from '../../domain/words';
import {useSetting} from '../../store/settingsStore';

const OPTIONS = [null, ...LEVELS].map(level => ({
  value: level,
  label: level ?? 'All',
  testID: `level-${level ?? 'All'}`,
}));

const LevelFilter = () => {
  const [level, setLevel] = useSetting('levelFilter');
  return (
    <View style={styles.filter}>
      <Choices
        label="Level"
        hideLabel
        options={OPTIONS}
        value={level}
        onChange={setLevel}
      />
    </View>
  );
};

const styles = StyleSheet.create({filter: {maxWidth: 420}});

export default LevelFilter;
