import {DUE_SCOPE} from '../../domain/scopes';
import {planQueryOf} from '../../store/plans';
import {useLiveQuery} from '../../store/useLiveQuery';

/** Keeps the review planned while its screen is in front, so that Review now has only to draw. */
const ReviewReadAhead = () => {
  useLiveQuery(planQueryOf(DUE_SCOPE));
  return null;
};

export default ReviewReadAhead;
