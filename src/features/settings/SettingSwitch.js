import {StyleSheet, View} from 'react-native';
import Labelled from '../../components/ui/Labelled';
import Tappable from '../../components/ui/Tappable';
import {useSetting} from '../../store/settingsStore';
import {themed} from '../../theme';

/** The whole row is the switch: React Native's own is under 44 pt and takes no tap on its label. */
const SettingSwitch = ({field, label, detail}) => {
  const styles = useStyles();
  const [isOn, setIsOn] = useSetting(field);
  return (
    <Tappable
      role="switch"
      aria-checked={isOn}
      testID={field}
      style={styles.row}
      onPress={() => setIsOn(!isOn)}>
      <Labelled variant="body" title={label} detail={detail} />
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]} />
      </View>
    </Tappable>
  );
};

const useStyles = themed(colors =>
  StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: 12},
    track: {
      width: 52,
      padding: 3,
      borderRadius: 16,
      borderWidth: 2,
      borderColor: colors.outline,
    },
    trackOn: {
      alignItems: 'flex-end',
      borderColor: colors.link,
      backgroundColor: colors.link,
    },
    thumb: {
      width: 22,
      height: 22,
      borderRadius: 11,
      backgroundColor: colors.outline,
    },
    thumbOn: {backgroundColor: colors.card},
  }),
);

export default SettingSwitch;
