import {suggestedTopics} from '../../content';
import {loadCandidates} from '../../db/candidates';
import {loadHasSettledWord} from '../../db/progress';
import {loadWords} from '../../db/words';
import {KINDS} from '../../domain/cards';
import {describeNextReview} from '../../domain/descriptions';
import {planStudy} from '../../domain/planning';
import {chosenScope, topicScope} from '../../domain/scopes';
import {countOf, formatCount} from '../../domain/text';
import {runQuery} from '../../store/queries';
import {useSettingsStore} from '../../store/settingsStore';
import {loadHome} from '../../store/unfinished';

export const LISTED = 30;

const describeLap = ({passed, practice: {doneBefore, total}}) =>
  total > passed
    ? `${formatCount(doneBefore + passed)} of ${countOf(total, 'word')} right so far. `
    : '';

const hasRecall = () =>
  useSettingsStore.getState().activeKinds.includes('recall');

const outlookOf = (session, {due, nextDueAt}, now) => {
  if (session.practice) {
    return `${describeLap(session)}Practice changes no review dates.`;
  }
  if (due > 0) {
    return `${countOf(due, 'card')} still due.`;
  }
  return nextDueAt === null
    ? null
    : `${describeNextReview(nextDueAt, now, hasRecall())}.`;
};

/** The first of `scopes` with new cards to learn today, as {scope, count}. */
const findNewCards = async (scopes, now) => {
  for (const scope of scopes) {
    const {newCount} = planStudy(await loadCandidates(scope, now), now);
    if (newCount > 0) {
      return {scope, count: newCount};
    }
  }
  return null;
};

const canOfferRecall = async now =>
  !useSettingsStore.getState().recallOffered &&
  !hasRecall() &&
  loadHasSettledWord(KINDS.recall.followsMeaning, now);

/** What the summary shows beyond its counts, and what there is to do next. */
export const loadEnding = async (session, summary, now) => {
  // Home is where Done leads, and then has its figures ready.
  const {data: home, error} = await runQuery(loadHome);
  if (error) {
    throw error;
  }
  const {scope} = session;
  const {levelFilter} = useSettingsStore.getState();
  const topics = home.allowance > 0 ? suggestedTopics(home.recentIds) : [];
  const scopes = [
    ...(['topic', 'list', 'deck'].includes(scope.kind) ? [scope] : []),
    ...topics.map(topic => topicScope(topic, levelFilter)),
  ];
  const listedIds = [summary.missed, summary.firstSight, summary.mastered]
    .flatMap(answers => answers.slice(0, LISTED))
    .map(answer => answer.wordId);
  return {
    words: await loadWords(chosenScope(listedIds)),
    outlook: outlookOf(session, home.counts, now),
    due: home.counts.due,
    newCards: home.counts.due === 0 && (await findNewCards(scopes, now)),
    offersRecall: await canOfferRecall(now),
    staleAt: home.staleAt,
  };
};
