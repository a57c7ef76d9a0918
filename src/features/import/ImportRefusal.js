import {StyleSheet, View} from 'react-native';
import EmptyState from '../../components/ui/EmptyState';
import useAnnouncement from '../../components/hooks/useAnnouncement';
import {ImportError, UNREADABLE} from '../../domain/import';

const PICKER_FAILED = {
  message: UNREADABLE,
  detail:
    'The file picker could not open it. Save the file on this device and try again.',
};

const ImportRefusal = ({error}) => {
  const {message, detail} =
    error instanceof ImportError ? error : PICKER_FAILED;
  const announced = useAnnouncement(`${message}. ${detail}`);
  return (
    <View {...announced} testID="import-error" style={styles.refusal}>
      <EmptyState icon="alert" fill="coral" title={message} message={detail} />
    </View>
  );
};

const styles = StyleSheet.create({refusal: {flexGrow: 1}});

export default ImportRefusal;
