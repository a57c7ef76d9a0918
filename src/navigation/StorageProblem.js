import {reloadAppAsync} from 'expo';
import FailurePage from '../components/ui/FailurePage';
import {isRecoverable, reasonFor} from '../domain/failures';
import {Recovery} from './Later';

const TITLES = {
  newer: 'Update the app',
  otherTab: 'Open in another tab',
  full: 'Storage is full',
  blocked: 'Storage is blocked',
  download: 'Could not load the app',
};

const StorageProblem = ({problem}) =>
  isRecoverable(problem) ? (
    <Recovery problem={problem} />
  ) : (
    <FailurePage
      title={TITLES[problem] ?? 'Could not open your words'}
      message={`${reasonFor(problem)} Nothing has been changed.`}
      action="Try again"
      onAction={() => reloadAppAsync()}
    />
  );

export default StorageProblem;
