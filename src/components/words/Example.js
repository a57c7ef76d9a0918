import {StyleSheet, View} from 'react-native';
import SpeakButton from '../card/SpeakButton';
import AppText from '../ui/AppText';
import Row from '../ui/Row';

/** A sentence with its English. The stretch from `start` to `end` stands out. */
const Example = ({it, en, start = 0, end = 0}) => (
  <Row gap={0} testID="example" style={styles.example}>
    <View style={styles.text}>
      <AppText lang="it">
        {it.slice(0, start)}
        <AppText lang="it" tone="link" bold testID="example-word">
          {it.slice(start, end)}
        </AppText>
        {it.slice(end)}
      </AppText>
      <AppText variant="caption" tone="muted">
        {en}
      </AppText>
    </View>
    <SpeakButton text={it} label="Say the example" size={20} />
  </Row>
);

const styles = StyleSheet.create({
  example: {paddingLeft: 12, paddingVertical: 4},
  text: {flex: 1},
});

export default Example;
