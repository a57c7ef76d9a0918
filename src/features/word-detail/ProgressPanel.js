import {StyleSheet} from 'react-native';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import MarkButtons from '../../components/card/MarkButtons';
import Panel from '../../components/ui/Panel';
import Row from '../../components/ui/Row';

import useConfirm from '../../components/hooks/useConfirm';
import {changeProgress} from '../../db/progress';
import {describeDue, formatDate} from '../../domain/days';
import {tryToSave} from '../../store/toastStore';

const Line = ({label, value, testID}) => (
  <Row wrap accessible style={styles.line}>
    <AppText tone="muted">{label}</AppText>
    <AppText bold testID={testID} style={styles.value}>
      {value}
    </AppText>
  </Row>
);

const describeNextReview = dueAt => {
  if (dueAt === null) {
    return 'Not started';
  }
  const when = describeDue(dueAt, Date.now());
  return when.startsWith('on ')
    ? formatDate(dueAt)
    : `${formatDate(dueAt)} (${when})`;
};

const ProgressPanel = ({word, onChange}) => {
  const [dialog, confirm] = useConfirm();
  const {dueAt, reviewCount} = word.progress;

  const handleChange = async action => {
    await tryToSave(changeProgress(word.id, action, Date.now()));
    onChange();
  };
  const handleReset = () =>
    confirm({
      title: 'Reset this word?',
      message: 'It becomes new again. Its star and your past activity stay.',
      action: 'Reset',
      onConfirm: () => handleChange('reset'),
    });

  return (
    <Panel title="Progress">
      <Line
        label="Next review"
        value={describeNextReview(dueAt)}
        testID="word-next-review"
      />
      <Line label="Reviews" value={reviewCount} testID="word-review-count" />
      <Line label="Level" value={word.level ?? 'None'} />
      <Line label={word.listId ? 'List' : 'Topic'} value={word.collection} />
      <MarkButtons kind="outline" onMark={handleChange} />
      {word.status !== 'new' && (
        <Button
          kind="quietDanger"
          label="Reset progress"
          testID="reset-word"
          onPress={handleReset}
        />
      )}
      {dialog}
    </Panel>
  );
};

const styles = StyleSheet.create({
  line: {justifyContent: 'space-between', rowGap: 0},
  value: {flexShrink: 1},
});

export default ProgressPanel;
