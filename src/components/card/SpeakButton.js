import {say, useCanSpeak} from '../../store/voiceStore';
import IconButton from '../ui/IconButton';

const SpeakButton = ({text, label = 'Say the word', ...props}) =>
  useCanSpeak() && (
    <IconButton
      icon="volume-high"
      label={label}
      onPress={() => say(text)}
      {...props}
    />
  );

export default SpeakButton;
