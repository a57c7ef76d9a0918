import {StyleSheet} from 'react-native';
import Row from '../ui/Row';
import SpeakButton from './SpeakButton';
import StarButton from '../words/StarButton';

/** The top line of a card: its children, then the speaker (if given `spoken` text) and the star. */
const CardTools = ({word, spoken, children}) => (
  <Row gap={0}>
    <Row wrap style={styles.lead}>
      {children}
    </Row>
    {spoken && <SpeakButton text={spoken} testID="card-speak" />}
    <StarButton word={word} testID="card-star" />
  </Row>
);

const styles = StyleSheet.create({lead: {flex: 1, paddingLeft: 10}});

export default CardTools;
