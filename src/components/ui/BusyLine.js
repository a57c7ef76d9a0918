import {ActivityIndicator, StyleSheet} from 'react-native';
import AppText from './AppText';
import Row from './Row';
import {SIZE, useColors} from '../../theme';

const BusyLine = ({label}) => (
  <Row style={styles.working}>
    <ActivityIndicator color={useColors().link} aria-label={label} />
    <AppText bold>{label}</AppText>
  </Row>
);

const styles = StyleSheet.create({
  working: {minHeight: SIZE.button, justifyContent: 'center'},
});

export default BusyLine;
