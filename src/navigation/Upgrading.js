import {StyleSheet, View} from 'react-native';
import BusyLine from '../components/ui/BusyLine';
import {themed} from '../theme';

const Upgrading = () => (
  <View testID="upgrading" style={useStyles().page}>
    <BusyLine label="Updating your words…" />
  </View>
);

const useStyles = themed(colors =>
  StyleSheet.create({
    page: {flex: 1, justifyContent: 'center', backgroundColor: colors.page},
  }),
);

export default Upgrading;
