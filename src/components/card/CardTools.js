import {StyleSheet} from 'react-native';
import Row from '../ui/Row';
import StarButton from '../words/StarButton';
import SpeakButton from './SpeakButton';

/** The top line of a card: its children, then its `actions`, the speaker (if given `spoken` text) and the star. */
const CardTools = ({word, spoken, actions, children}) => (
  <Row gap={0}>
    <Row wrap style={styles.lead}>
      {children}
    </Row>
    {actions}
    {spoken && <SpeakButton text={spoken} testID="card-speak" />}
    <StarButton word={word} testID="card-star" />
  </Row>
);

const styles = StyleSheet.create({lead: {flex: 1, paddingLeft: 10, rowGap: 0}});

export default CardTools;
