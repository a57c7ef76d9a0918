import {reloadAppAsync} from 'expo';
import FailurePage from '../components/ui/FailurePage';

const PROBLEMS = {
  otherTab: {
    title: 'Open in another tab',
    message:
      'Your words can be open in one tab at a time. Close the other tab to carry on here.',
  },
  newer: {
    title: 'Update the app',
    message:
      'Your words were saved by a newer version of this app. Update it to open them. Nothing has been changed.',
  },
  unopened: {
    title: 'Could not open your words',
    message:
      'Nothing has been changed or deleted. Check that the device has free storage, then try again.',
  },
};

const StorageProblem = ({problem}) => (
  <FailurePage
    {...PROBLEMS[problem]}
    action="Try again"
    onAction={() => reloadAppAsync()}
  />
);

export default StorageProblem;
