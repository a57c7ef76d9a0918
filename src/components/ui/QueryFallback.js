import {useEffect, useState} from 'react';
import {causeOf, reasonFor} from '../../domain/failures';
import Button from './Button';
import EmptyState from './EmptyState';
import BusyLine from './BusyLine';

// Most reads take a frame or two, and a spinner for that long is only a flicker.
const NOTICED_MS = 400;

const Loading = () => {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), NOTICED_MS);
    return () => clearTimeout(timer);
  }, []);
  return slow && <BusyLine label="Loading…" />;
};

/** Stands in for the `data` of a query until it has come, or where it is null. */
const QueryFallback = ({data, error, retry}) => {
  if (data === null) {
    return (
      <EmptyState
        icon="trash"
        title="No longer here"
        message="This has been deleted."
      />
    );
  }
  if (!error) {
    return data === undefined && <Loading />;
  }
  return (
    <EmptyState
      icon="alert"
      fill="coral"
      title="Could not load this"
      message={reasonFor(causeOf(error))}>
      <Button label="Try again" onPress={retry} />
    </EmptyState>
  );
};

export default QueryFallback;
