import AppText from './AppText';
import useAnnouncement from './useAnnouncement';

/** A line that tells what went wrong, to the eye and to a screen reader. */
const Message = ({text, tone = 'danger', ...props}) => {
  useAnnouncement(text);
  return (
    <AppText variant="caption" tone={tone} bold {...props}>
      {text}
    </AppText>
  );
};

export default Message;
