import {RATINGS} from '../../domain/scheduler';

const LOOKS = {
  again: {label: 'Again', fill: 'coral'},
  hard: {label: 'Hard', fill: 'yellow'},
  good: {label: 'Good', fill: 'green'},
  easy: {label: 'Easy', fill: 'cyan'},
};

/** Practice sets no interval, so it only asks whether the learner knew the answer. */
export const ratingsOffered = practice =>
  practice ? ['again', 'good'] : RATINGS;

export const ratingLook = (rating, practice) =>
  practice && rating === 'good'
    ? {...LOOKS.good, label: 'Got it'}
    : LOOKS[rating];
