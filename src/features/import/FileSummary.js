import {StyleSheet} from 'react-native';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import FeedbackLine from '../../components/ui/FeedbackLine';
import Panel from '../../components/ui/Panel';
import Row from '../../components/ui/Row';
import {NO_WORDS} from '../../domain/import';
import {countOf} from '../../domain/text';

const Count = ({count, label, tone}) => (
  <AppText tone={tone}>
    <AppText variant="title" tone={tone} testID={`import-${label}-count`}>
      {count}
    </AppText>{' '}
    {label}
  </AppText>
);

const FileSummary = ({
  fileName,
  checked: {valid, invalidCount, ignoredColumns},
  sheetCount,
  onPickAnother,
}) => (
  <Panel style={styles.summary}>
    <Row>
      <AppText bold numberOfLines={1} style={styles.name}>
        {fileName}
      </AppText>
      <Button
        kind="quiet"
        label="Change"
        aria-label="Choose another file"
        testID="pick-file"
        onPress={onPickAnother}
      />
    </Row>
    <Row wrap gap={20}>
      <Count count={valid.length} label="valid" />
      <Count
        count={invalidCount}
        label="invalid"
        tone={invalidCount > 0 ? 'danger' : 'muted'}
      />
    </Row>
    {ignoredColumns > 0 && (
      <AppText variant="caption" tone="muted">
        {countOf(ignoredColumns, 'extra column')} ignored.
      </AppText>
    )}
    {sheetCount > 1 && (
      <AppText variant="caption" tone="muted">
        Only the first sheet is read.
      </AppText>
    )}
    {valid.length === 0 && (
      <FeedbackLine
        testID="import-error"
        text={`${NO_WORDS}. Each row below says why.`}
      />
    )}
  </Panel>
);

const styles = StyleSheet.create({
  summary: {gap: 0, paddingTop: 2, paddingBottom: 12},
  name: {flex: 1},
});

export default FileSummary;
