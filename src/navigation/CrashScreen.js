import FailurePage from '../components/ui/FailurePage';

const CrashScreen = ({resetErrorBoundary}) => (
  <FailurePage
    title="Something went wrong"
    message="Your progress is saved, and you can carry on from Home."
    action="Carry on"
    onAction={() => resetErrorBoundary()}
  />
);

export default CrashScreen;
