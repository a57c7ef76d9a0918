import {useContext} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {RADIUS, TYPE_ON_TABLETS, themed} from '../../theme';
import SpeakButton from '../card/SpeakButton';
import AppText, {LargeType} from '../ui/AppText';
import Row from '../ui/Row';
import Fact from './Fact';
import Letters from './Letters';

// From this height a card has room to space its rows out.
const ROOMY_FROM = 740;
const LABEL_LETTER = 7;

const IrregularMark = () => <View style={useStyles().irregular} />;

const FormLine = ({row, labelWidth, isRoomy, isChosen, speakable}) => {
  const styles = useStyles();
  const {label, irregular, spoken, form, variants = []} = row;
  return (
    <Row
      gap={6}
      testID={isChosen ? 'asked-form' : undefined}
      style={[styles.line, isRoomy && styles.roomy, isChosen && styles.chosen]}>
      <AppText
        variant="caption"
        tone={isChosen ? 'text' : 'muted'}
        style={[styles.label, {minWidth: labelWidth}]}>
        {label}
      </AppText>
      <Row gap={7} style={styles.cell}>
        <AppText
          lang="it"
          variant={isRoomy ? 'subhead' : 'body'}
          bold
          style={styles.form}>
          {[row, ...variants].map((each, index) => [
            index > 0 && ', ',
            <Letters key={index} text={each.form} stress={each.stress} />,
          ])}
        </AppText>
        {irregular && <IrregularMark />}
      </Row>
      {speakable && (
        <SpeakButton
          text={spoken ?? form}
          label={`Say ${spoken ?? form}`}
          size={20}
        />
      )}
    </Row>
  );
};

/**
 * Rows of {label, form, stress, irregular}: one to a line with a speaker each, or else in two
 * columns where they fit. The row of `chosenSlot` is singled out.
 */
const FormTable = ({
  label,
  rows,
  chosenSlot,
  speakable,
  oneColumn = speakable,
}) => {
  const styles = useStyles();
  const isRoomy = useWindowDimensions().height >= ROOMY_FROM || speakable;
  const half = oneColumn ? rows.length : Math.ceil(rows.length / 2);
  const columns = [rows.slice(0, half), rows.slice(half)].filter(
    column => column.length > 0,
  );
  const scale = useContext(LargeType) ? TYPE_ON_TABLETS : 1;
  const labelWidth =
    LABEL_LETTER * scale * Math.max(...rows.map(row => row.label.length));
  const irregular = rows.filter(row => row.irregular).map(row => row.form);
  const legend = irregular.length > 0 && (
    <Row
      gap={6}
      accessible
      role="note"
      aria-label={`Irregular: ${irregular.join(', ')}`}>
      <IrregularMark />
      <AppText variant="caption" tone="muted">
        irregular
      </AppText>
    </Row>
  );
  return (
    <Fact label={label} aside={legend}>
      <Row wrap gap={0} style={styles.columns}>
        {columns.map((column, index) => (
          <View key={index} style={styles.column}>
            {column.map(row => (
              <FormLine
                key={row.label}
                row={row}
                labelWidth={labelWidth}
                isRoomy={isRoomy}
                isChosen={Boolean(chosenSlot) && row.slot === chosenSlot}
                speakable={speakable}
              />
            ))}
          </View>
        ))}
      </Row>
    </Fact>
  );
};

const useStyles = themed(colors =>
  StyleSheet.create({
    columns: {alignItems: 'flex-start', marginHorizontal: -6},
    column: {flexGrow: 1, maxWidth: '100%'},
    line: {paddingHorizontal: 6, paddingVertical: 2, borderRadius: RADIUS.row},
    roomy: {minHeight: 36, paddingVertical: 0},
    chosen: {backgroundColor: colors.selected},
    label: {flexShrink: 0, maxWidth: '50%'},
    cell: {flexGrow: 1, flexShrink: 1},
    form: {flexShrink: 1},
    irregular: {
      width: 7,
      height: 7,
      backgroundColor: colors.text,
      transform: [{rotate: '45deg'}],
    },
  }),
);

export default FormTable;
