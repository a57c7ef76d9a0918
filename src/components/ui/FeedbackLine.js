import AppText from './AppText';
import useAnnouncement from '../hooks/useAnnouncement';

/** A line that tells what went wrong, to the eye and to a screen reader. */
const FeedbackLine = ({text, tone = 'danger', ...props}) => {
  const announced = useAnnouncement(text);
  return (
    <AppText variant="caption" tone={tone} bold {...announced} {...props}>
      {text}
    </AppText>
  );
};

export default FeedbackLine;
