import {StyleSheet, View} from 'react-native';
import AppText from '../../components/ui/AppText';
import Row from '../../components/ui/Row';

const Section = ({title, aside, children}) => (
  <View style={styles.section}>
    <Row wrap gap={0} style={styles.heading}>
      <AppText variant="subhead" role="heading" aria-level={2}>
        {title}
      </AppText>
      {aside}
    </Row>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: {gap: 8},
  heading: {justifyContent: 'space-between', columnGap: 8},
});

export default Section;
