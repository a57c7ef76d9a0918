import {isNew} from './scheduler';
import {isAnswer, keyOf} from './session';

/**
 * How often each action was taken, and the answers worth listing, one for each card: those
 * `missed`, those not known at their `firstSight`, and the words newly `mastered`.
 */
export const summaryOf = ({steps}) => {
  const counts = {};
  const answersByCard = new Map();
  for (const step of steps.filter(isAnswer)) {
    const key = keyOf([step.wordId, step.kind]);
    counts[step.action] = (counts[step.action] ?? 0) + 1;
    answersByCard.set(key, [...(answersByCard.get(key) ?? []), step]);
  }
  const summary = {counts, missed: [], firstSight: [], mastered: []};
  for (const answers of answersByCard.values()) {
    const [first] = answers;
    if (first.action === 'again') {
      summary[isNew(first.before) ? 'firstSight' : 'missed'].push(first);
    } else if (
      first.kind === 'meaning' &&
      first.before.status !== 'mastered' &&
      first.after?.status === 'mastered'
    ) {
      summary.mastered.push(first);
    }
  }
  return summary;
};
