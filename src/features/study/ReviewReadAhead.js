import useHasDrawn from '../../components/hooks/useHasDrawn';
import {DUE_SCOPE} from '../../domain/scopes';
import {planQueryOf} from '../../store/plans';
import {useLiveQuery} from '../../store/useLiveQuery';

/** Keeps the review planned while its screen is in front, so that Review now has only to draw. */
const ReviewReadAhead = () => {
  useLiveQuery(useHasDrawn() ? planQueryOf(DUE_SCOPE) : null);
  return null;
};

export default ReviewReadAhead;
