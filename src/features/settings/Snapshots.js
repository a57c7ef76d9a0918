import SnapshotList from '../../components/backup/SnapshotList';
import {askToRestore} from '../../components/backup/restoreQuestions';
import useReplacing from '../../components/backup/useReplacing';
import AppText from '../../components/ui/AppText';
import Panel from '../../components/ui/Panel';
import {loadSnapshots} from '../../services/backups/snapshots';
import {openSnapshot} from '../../store/backups';
import {useLiveQuery} from '../../store/useLiveQuery';

const RELIST_MS = 2000;

// A daily snapshot is no commit, so the list goes stale by the clock.
const loadList = async now => ({
  snapshots: await loadSnapshots(),
  staleAt: now + RELIST_MS,
});

const Snapshots = () => {
  const {data} = useLiveQuery(loadList);
  const {ask, dialog, failure} = useReplacing('Restoring…');

  return (
    data?.snapshots.length > 0 && (
      <Panel title="Snapshots">
        <AppText variant="caption" tone="muted">
          Copies that the app keeps on this device. They are lost with it, so
          back up too.
        </AppText>
        <SnapshotList
          snapshots={data.snapshots}
          onRestore={snapshot =>
            ask(() => openSnapshot(snapshot).then(askToRestore))
          }
        />
        {failure}
        {dialog}
      </Panel>
    )
  );
};

export default Snapshots;
