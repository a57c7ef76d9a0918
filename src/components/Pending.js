import Button from './Button';
import EmptyState from './EmptyState';

/** Stands in for data that has not come. Reads take a few frames, so only a failure shows. */
const Pending = ({error, reload}) =>
  error ? (
    <EmptyState
      icon="alert"
      fill="coral"
      title="Could not load this"
      message="Nothing has been lost.">
      <Button label="Try again" onPress={reload} />
    </EmptyState>
  ) : null;

export default Pending;
