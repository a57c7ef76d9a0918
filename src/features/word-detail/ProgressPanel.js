import {StyleSheet} from 'react-native';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import MarkButtons from '../../components/card/MarkButtons';
import Panel from '../../components/ui/Panel';
import Row from '../../components/ui/Row';

import useConfirm from '../../components/hooks/useConfirm';
import {changeProgress} from '../../db/progress';
import {KINDS} from '../../domain/cards';
import {describeDue, formatDate} from '../../domain/days';
import {isNew} from '../../domain/scheduler';
import {useSettingsStore} from '../../store/settingsStore';
import {tryToSave} from '../../store/toastStore';

const Line = ({label, value, testID}) => (
  <Row wrap accessible style={styles.line}>
    <AppText tone="muted">{label}</AppText>
    <AppText bold testID={testID} style={styles.value}>
      {value}
    </AppText>
  </Row>
);

const describeNextReview = ({schedules, misdatedKinds}, kind) => {
  if (isNew(schedules[kind])) {
    return 'Not started';
  }
  const dueAt = misdatedKinds.includes(kind)
    ? Date.now()
    : schedules[kind].dueAt;
  const when = describeDue(dueAt, Date.now());
  return when.startsWith('on ')
    ? formatDate(dueAt)
    : `${formatDate(dueAt)} (${when})`;
};

const ProgressPanel = ({word}) => {
  const [dialog, confirm] = useConfirm();
  const begun = Object.values(KINDS).filter(
    ({name}) => word.schedules[name] && !isNew(word.schedules[name]),
  );
  const activeKinds = useSettingsStore(state => state.activeKinds);

  const handleChange = action =>
    tryToSave(changeProgress(word.id, action, Date.now()));
  const handleReset = () =>
    confirm({
      title: 'Reset this word?',
      message:
        'All its cards become new again. Its star and your past activity stay.',
      action: 'Reset',
      onConfirm: () => handleChange('reset'),
    });

  return (
    <Panel title="Progress">
      <Line
        label="Next review"
        value={describeNextReview(word, 'meaning')}
        testID="word-next-review"
      />
      <Line
        label="Reviews"
        value={word.schedules.meaning.reviewCount}
        testID="word-review-count"
      />
      {begun
        .filter(({name}) => name !== 'meaning')
        .map(({name, title}) => (
          <Line
            key={name}
            label={`${title} card`}
            value={
              activeKinds.includes(name)
                ? describeNextReview(word, name)
                : 'Paused'
            }
            testID={`word-card-${name}`}
          />
        ))}
      <Line label="Level" value={word.level ?? 'None'} />
      <Line label={word.listId ? 'List' : 'Topic'} value={word.collection} />
      <MarkButtons kind="outline" onMark={handleChange} />
      {begun.length > 0 && (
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
