import {useEffect, useEffectEvent} from 'react';
import SnapshotList from '../../components/backup/SnapshotList';
import {
  describeReplaced,
  restoreQuestion,
} from '../../components/backup/restoreQuestions';
import useReplacing from '../../components/backup/useReplacing';
import Button from '../../components/ui/Button';
import FailurePage from '../../components/ui/FailurePage';
import Panel from '../../components/ui/Panel';
import {openSnapshot, pickBackup} from '../../store/backups';
import {recover} from '../../store/recovery';
import DamageActions from './DamageActions';
import {DELETES_DAMAGED, explanationOf} from './explanation';

const WaysBack = remains => {
  const {problem, holdings, isBehind, isRescuing, snapshots} = remains;
  const [latest, ...earlier] = snapshots;
  const isDamaged = problem === 'damaged';
  const {ask, start, dialog, failure} = useReplacing('Restoring…');

  const questionFor = backup =>
    backup &&
    restoreQuestion(
      backup,
      isDamaged ? DELETES_DAMAGED : describeReplaced(holdings),
      onProgress => recover(problem, backup, onProgress),
    );

  const restoreLatest = () =>
    start(async onProgress =>
      recover(problem, await openSnapshot(latest), onProgress),
    );

  const startAfresh = {
    title: 'Start afresh?',
    message: `You begin with no progress and no lists. ${isDamaged ? DELETES_DAMAGED : ''}`,
    action: 'Start afresh',
    job: () => recover(problem),
  };

  // The learner asked for this before the reload.
  const finishRescue = useEffectEvent(() => {
    if (isRescuing) {
      restoreLatest();
    }
  });
  useEffect(() => finishRescue(), []);

  const isLeftBest = holdings && !isBehind;
  const carryOn = holdings && (
    <Button
      kind={isLeftBest ? 'primary' : 'outline'}
      label="Carry on with what is left"
      testID="carry-on"
      onPress={() => start(() => recover(problem))}
    />
  );

  return (
    <FailurePage {...explanationOf(remains)}>
      {isLeftBest && carryOn}
      {latest && (
        <Button
          kind={isLeftBest ? 'outline' : 'primary'}
          label="Restore the snapshot"
          testID="restore-snapshot"
          onPress={restoreLatest}
        />
      )}
      <Button
        kind={latest || holdings ? 'outline' : 'primary'}
        label="Restore from a file"
        testID="backup-restore"
        onPress={() => ask(() => pickBackup().then(questionFor))}
      />
      {!isLeftBest && carryOn}
      {failure}
      {isDamaged && <DamageActions />}
      {!holdings && (
        <Button
          kind="quietDanger"
          label="Start afresh"
          testID="start-afresh"
          onPress={() => ask(() => startAfresh)}
        />
      )}
      {earlier.length > 0 && (
        <Panel title="Earlier snapshots">
          <SnapshotList
            snapshots={earlier}
            onRestore={snapshot =>
              ask(() => openSnapshot(snapshot).then(questionFor))
            }
          />
        </Panel>
      )}
      {dialog}
    </FailurePage>
  );
};

export default WaysBack;
