import {StyleSheet, View} from 'react-native';
import Labelled from './Labelled';
import Tappable from './Tappable';
import {themed} from '../../theme';

/** The whole row is the switch: React Native's own is under 44 pt and takes no tap on its label. */
const Switch = ({label, detail, isOn, onChange, testID}) => {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-checked={isOn}
      testID={testID}
      style={styles.row}
      onPress={() => onChange(!isOn)}>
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

export default Switch;
