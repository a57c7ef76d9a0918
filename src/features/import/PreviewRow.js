import {StyleSheet} from 'react-native';
import AppText from '../../components/ui/AppText';
import Panel from '../../components/ui/Panel';
import Row from '../../components/ui/Row';
import {RADIUS, SIZE} from '../../theme';

const HEADINGS = {header: 'Header', title: 'Title'};

const PreviewRow = ({row: {kind, line, text, term, translation, problem}}) =>
  HEADINGS[kind] ? (
    <AppText
      variant="caption"
      tone="muted"
      numberOfLines={1}
      testID="preview-heading"
      style={styles.heading}>
      {HEADINGS[kind]}: {text}
    </AppText>
  ) : (
    <Panel accessible testID="preview-row" style={styles.row}>
      <Row gap={12}>
        <AppText lang="it" bold numberOfLines={2} style={styles.cell}>
          {term || '–'}
        </AppText>
        <AppText numberOfLines={2} style={styles.cell}>
          {translation || '–'}
        </AppText>
      </Row>
      {problem && (
        <AppText variant="caption" tone="danger" bold>
          Row {line} is skipped: {problem}
        </AppText>
      )}
    </Panel>
  );

const styles = StyleSheet.create({
  heading: {paddingHorizontal: SIZE.gutter, marginBottom: 4},
  row: {gap: 0, marginBottom: 4, paddingVertical: 8, borderRadius: RADIUS.row},
  cell: {flex: 1},
});

export default PreviewRow;
