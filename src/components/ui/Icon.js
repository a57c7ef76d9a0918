import Ionicons from '@expo/vector-icons/Ionicons';
import {useColors} from '../../theme';

/** A decoration: the control around it carries the label. */
const Icon = ({name, size = 24, tone = 'text'}) => (
  <Ionicons name={name} size={size} color={useColors()[tone]} aria-hidden />
);

export default Icon;
