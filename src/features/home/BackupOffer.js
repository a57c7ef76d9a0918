import {useNavigation} from '@react-navigation/native';
import Icon from '../../components/ui/Icon';
import Labelled from '../../components/ui/Labelled';
import Panel from '../../components/ui/Panel';
import {isBackupDue} from '../../domain/backups';
import {isStorageKept} from '../../services/storageAccess';
import {useSettingsStore} from '../../store/settingsStore';
import {useLiveQuery} from '../../store/useLiveQuery';

const Offer = () => {
  const navigation = useNavigation();
  const {data: isKept} = useLiveQuery(isStorageKept);
  return (
    isKept === false && (
      <Panel
        row
        testID="backup-offer"
        onPress={() => navigation.navigate('Settings')}>
        <Icon name="download-outline" tone="muted" />
        <Labelled
          variant="body"
          title="Back up your progress"
          detail="This browser may clear it to free space."
        />
        <Icon name="chevron-forward" tone="link" />
      </Panel>
    )
  );
};

const BackupOffer = ({counts, now}) => {
  const backedUpAt = useSettingsStore(state => state.backedUpAt);
  return isBackupDue(counts, backedUpAt, now) && <Offer />;
};

export default BackupOffer;
