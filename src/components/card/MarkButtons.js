import {StyleSheet} from 'react-native';
import Button from '../ui/Button';
import Row from '../ui/Row';

const MarkButtons = ({kind = 'quiet', waiting, onMark}) => {
  const shared = {kind, waiting, small: true, style: styles.mark};
  return (
    <Row wrap style={styles.marks}>
      <Button
        {...shared}
        label="Mark learning"
        testID="mark-learning"
        onPress={() => onMark('markLearning')}
      />
      <Button
        {...shared}
        label="Mark mastered"
        testID="mark-mastered"
        onPress={() => onMark('markMastered')}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  marks: {rowGap: 4},
  mark: {flexGrow: 1, paddingHorizontal: 6},
});

export default MarkButtons;
