import AppText from '../../components/ui/AppText';
import Bubble from '../../components/ui/Bubble';
import Row from '../../components/ui/Row';
import {formatCount} from '../../domain/text';

const Streak = ({days}) => (
  <Row accessible gap={6}>
    <Bubble icon="flame" fill="coral" size={28} />
    <AppText bold maxFontSizeMultiplier={1.3} testID="home-streak">
      {formatCount(days)}-day streak
    </AppText>
  </Row>
);

export default Streak;
