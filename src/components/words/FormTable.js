import {StyleSheet, View} from 'react-native';
import {spokenForm} from '../../domain/conjugation';
import {FILLS} from '../../theme';
import AppText from '../ui/AppText';
import Row from '../ui/Row';
import SpeakButton from '../card/SpeakButton';
import Fact from './Fact';

const FormLine = ({label, form, irregular, speakable}) => (
  <Row gap={2} style={speakable && styles.roomy}>
    <AppText
      variant="caption"
      tone="muted"
      style={speakable ? styles.wideLabel : styles.label}>
      {label}
    </AppText>
    <View style={styles.cell}>
      <AppText
        lang="it"
        tone={irregular ? 'onFill' : 'text'}
        bold
        style={[styles.form, irregular && styles.irregular]}>
        {form}
      </AppText>
    </View>
    {speakable && (
      <SpeakButton
        text={spokenForm(form)}
        label={`Say ${spokenForm(form)}`}
        size={20}
      />
    )}
  </Row>
);

/** Rows of {label, form, irregular}: one to a line with a speaker each, or else in two columns. */
const FormTable = ({label, rows, speakable}) => {
  const half = Math.ceil(rows.length / 2);
  const columns = speakable ? [rows] : [rows.slice(0, half), rows.slice(half)];
  const irregular = rows.filter(row => row.irregular).map(row => row.form);
  const legend = irregular.length > 0 && (
    <AppText
      variant="caption"
      tone="onFill"
      role="note"
      aria-label={`Irregular: ${irregular.join(', ')}`}
      style={[styles.form, styles.irregular]}>
      irregular
    </AppText>
  );
  return (
    <Fact label={label} aside={legend}>
      <Row wrap gap={0} style={styles.columns}>
        {columns.map((column, index) => (
          <View key={index} style={styles.column}>
            {column.map(row => (
              <FormLine key={row.label} {...row} speakable={speakable} />
            ))}
          </View>
        ))}
      </Row>
    </Fact>
  );
};

const styles = StyleSheet.create({
  columns: {alignItems: 'flex-start', columnGap: 4, rowGap: 2},
  column: {flexGrow: 1, gap: 2, maxWidth: '100%'},
  roomy: {minHeight: 30},
  label: {minWidth: 40},
  wideLabel: {minWidth: 64},
  cell: {flexGrow: 1, flexShrink: 1, alignItems: 'flex-start'},
  form: {maxWidth: '100%', paddingHorizontal: 5, borderRadius: 6},
  irregular: {backgroundColor: FILLS.yellow},
});

export default FormTable;
