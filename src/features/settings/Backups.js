import SnapshotList from '../../components/backup/SnapshotList';
import {
  describeReplaced,
  restoreQuestion,
} from '../../components/backup/restoreQuestion';
import useBackUp from '../../components/backup/useBackUp';
import useReplacing from '../../components/backup/useReplacing';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Panel from '../../components/ui/Panel';
import {formatMoment} from '../../domain/backups';
import {loadSnapshots} from '../../services/backups/snapshots';
import {
  loadHoldings,
  openSnapshot,
  pickBackup,
  restore,
} from '../../store/backups';
import {useSettingsStore} from '../../store/settingsStore';
import {showToast} from '../../store/toastStore';
import {useLiveQuery} from '../../store/useLiveQuery';

const questionFor = async backup =>
  backup &&
  restoreQuestion(
    backup,
    describeReplaced(await loadHoldings()),
    async onProgress => {
      await restore(backup, onProgress);
      showToast('Backup restored');
    },
  );

const Backups = () => {
  const backedUpAt = useSettingsStore(state => state.backedUpAt);
  const {data: snapshots} = useLiveQuery(loadSnapshots);
  const saving = useBackUp();
  const fromFile = useReplacing('Restoring…');
  const fromSnapshot = useReplacing('Restoring…');

  return (
    <>
      <Panel title="Backup">
        <AppText variant="caption" tone="muted">
          One file with your lists, progress and settings. It restores on a
          phone or in a browser.
        </AppText>
        <AppText testID="backup-last">
          {backedUpAt
            ? `Last backup: ${formatMoment(backedUpAt)}`
            : 'No backup yet'}
        </AppText>
        <Button small testID="backup-save" {...saving.button} />
        {saving.failure}
        <Button
          small
          kind="outline"
          label="Restore from a file"
          testID="backup-restore"
          onPress={() => fromFile.ask(() => pickBackup().then(questionFor))}
        />
        {fromFile.failure}
        {fromFile.dialog}
      </Panel>
      {snapshots?.length > 0 && (
        <Panel title="Snapshots">
          <AppText variant="caption" tone="muted">
            Copies that the app keeps on this device. They are lost with it, so
            back up too.
          </AppText>
          <SnapshotList
            snapshots={snapshots}
            onRestore={snapshot =>
              fromSnapshot.ask(() => openSnapshot(snapshot).then(questionFor))
            }
          />
          {fromSnapshot.failure}
          {fromSnapshot.dialog}
        </Panel>
      )}
    </>
  );
};

export default Backups;
