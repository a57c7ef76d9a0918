import {StyleSheet, TextInput, View} from 'react-native';
import {TYPE, themed, useColors} from '../../theme';
import AppText from './AppText';
import FeedbackLine from './FeedbackLine';

const TextField = ({label, hideLabel, error, ...props}) => {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.field}>
      {!hideLabel && <AppText bold>{label}</AppText>}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.muted}
        style={[styles.input, error && styles.invalid]}
        {...props}
      />
      {error && <FeedbackLine text={error} />}
    </View>
  );
};

const useStyles = themed(colors =>
  StyleSheet.create({
    field: {gap: 6},
    input: {
      minHeight: 48,
      paddingHorizontal: 18,
      borderRadius: 24,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.card,
      color: colors.text,
      ...TYPE.body,
      outlineColor: colors.link,
    },
    invalid: {
      borderColor: colors.danger,
      borderWidth: 2,
      outlineColor: colors.danger,
    },
  }),
);

export default TextField;
