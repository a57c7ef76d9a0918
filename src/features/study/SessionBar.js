import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import IconButton from '../../components/ui/IconButton';
import Row from '../../components/ui/Row';
import {canUndo} from '../../domain/session';
import {useSession} from '../../store/sessionStore';
import SessionProgress from './SessionProgress';

const SessionBar = () => {
  const navigation = useNavigation();
  const hasUndo = useSession(state => canUndo(state.session));
  const undo = useSession(state => state.undo);
  return (
    <Row gap={6} style={styles.bar}>
      <IconButton
        icon="close"
        label="Leave the session"
        testID="leave"
        onPress={navigation.goBack}
      />
      <SessionProgress />
      <IconButton
        icon="arrow-undo"
        label="Undo"
        testID="undo"
        disabled={!hasUndo}
        onPress={undo}
      />
    </Row>
  );
};

const styles = StyleSheet.create({bar: {paddingHorizontal: 6, paddingTop: 6}});

export default SessionBar;
