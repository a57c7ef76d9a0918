import {StyleSheet} from 'react-native';
import AppText from '../../components/ui/AppText';
import IconButton from '../../components/ui/IconButton';
import Labelled from '../../components/ui/Labelled';
import Row from '../../components/ui/Row';
import {announce} from '../../services/screenReader';
import {useSetting, useSettingsStore} from '../../store/settingsStore';

const SettingStepper = ({
  field,
  label,
  min,
  max,
  step,
  format = String,
  onChange,
}) => {
  const [value, setValue] = useSetting(field);
  const handleStep = async direction => {
    await setValue(latest => {
      const next = Number((latest + direction * step).toFixed(1));
      return Math.min(max, Math.max(min, next));
    });
    announce(format(useSettingsStore.getState()[field]));
    onChange?.();
  };
  return (
    <Row gap={0}>
      <Labelled variant="body" title={label} />
      <IconButton
        icon="remove-circle"
        size={32}
        rapid
        label={`${label}: less`}
        testID={`${field}-less`}
        disabled={value <= min}
        onPress={() => handleStep(-1)}
      />
      <AppText
        variant="subhead"
        center
        aria-live="polite"
        testID={field}
        style={styles.value}>
        {format(value)}
      </AppText>
      <IconButton
        icon="add-circle"
        size={32}
        rapid
        label={`${label}: more`}
        testID={`${field}-more`}
        disabled={value >= max}
        onPress={() => handleStep(1)}
      />
    </Row>
  );
};

const styles = StyleSheet.create({value: {minWidth: 44}});

export default SettingStepper;
