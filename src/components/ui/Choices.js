import {StyleSheet, View} from 'react-native';
import {RADIUS, themed} from '../../theme';
import AppText from './AppText';
import Row from './Row';
import Tappable from './Tappable';

/**
 * One choice among pills, or several where `value` is an array. `onChange` gets the value of the
 * pill that was pressed. An option is {value, label, spokenLabel?, testID?}.
 */
const Choices = ({label, hideLabel, twoColumns, options, value, onChange}) => {
  const styles = useStyles();
  const isMany = Array.isArray(value);
  return (
    <View style={styles.group}>
      {!hideLabel && <AppText bold>{label}</AppText>}
      <Row
        wrap
        gap={6}
        role={isMany ? 'group' : 'radiogroup'}
        aria-label={label}>
        {options.map(option => {
          const chosen = isMany
            ? value.includes(option.value)
            : option.value === value;
          return (
            <Tappable
              key={String(option.value)}
              role={isMany ? 'checkbox' : 'radio'}
              aria-checked={chosen}
              aria-label={option.spokenLabel}
              testID={option.testID}
              onPress={() => onChange(option.value)}
              style={[
                styles.pill,
                twoColumns && styles.half,
                chosen && styles.chosen,
              ]}>
              <AppText bold={chosen} center>
                {option.label}
              </AppText>
            </Tappable>
          );
        })}
      </Row>
    </View>
  );
};

const useStyles = themed(colors =>
  StyleSheet.create({
    group: {gap: 6},
    pill: {
      flexGrow: 1,
      maxWidth: '100%',
      justifyContent: 'center',
      paddingHorizontal: 10,
      borderRadius: RADIUS.pill,
      borderWidth: 2,
      borderColor: colors.inset,
      backgroundColor: colors.inset,
    },
    half: {minWidth: '48%'},
    chosen: {backgroundColor: colors.selected, borderColor: colors.link},
  }),
);

export default Choices;
