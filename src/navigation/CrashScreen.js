import Problem from '../components/Problem';

const CrashScreen = ({resetErrorBoundary}) => (
  <Problem
    title="Something went wrong"
    message="Your progress is saved, and you can carry on from Home."
    action="Carry on"
    onAction={() => resetErrorBoundary()}
  />
);

export default CrashScreen;
