import {askToRestore} from '../../components/backup/restoreQuestions';
import useBackUp from '../../components/backup/useBackUp';
import useReplacing from '../../components/backup/useReplacing';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Panel from '../../components/ui/Panel';
import {formatMoment} from '../../domain/backups';
import {pickBackup} from '../../store/backups';
import {useSettingsStore} from '../../store/settingsStore';

const Backup = () => {
  const backedUpAt = useSettingsStore(state => state.backedUpAt);
  const saving = useBackUp();
  const {ask, dialog, failure} = useReplacing('Restoring…');

  return (
    <Panel title="Backup">
      <AppText variant="caption" tone="muted">
        One file with your lists, progress and settings. It restores on a phone
        or in a browser.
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
        onPress={() => ask(() => pickBackup().then(askToRestore))}
      />
      {failure}
      {dialog}
    </Panel>
  );
};

export default Backup;
