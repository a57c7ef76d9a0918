import {STATUS_LOOKS} from '../../theme';
import Bubble from '../ui/Bubble';

const StatusBadge = ({status, testID}) => (
  <Bubble {...STATUS_LOOKS[status]} testID={testID} />
);

export default StatusBadge;
