import {useNavigation} from '@react-navigation/native';
import {studyParams} from '../../components/hooks/useStartStudy';
import Button from '../../components/ui/Button';
import {causeOf, reasonFor} from '../../domain/failures';
import {DUE_SCOPE, chosenScope} from '../../domain/scopes';
import {countOf} from '../../domain/text';
import {loadPlan, loadPracticePlan, planRound} from '../../store/plans';
import {useSession} from '../../store/sessionStore';
import {showToast} from '../../store/toastStore';

/** Meaning cards are practised in the chosen direction, and any others as they were asked. */
const asPractice = cards =>
  cards.every(([, kind]) => kind === 'meaning')
    ? cards.map(([wordId]) => [wordId, null])
    : cards;

/** The most useful way on, and a round of the `unknown` answers' cards. */
const NextSteps = ({ending: {due, newCards}, unknown, waiting, style}) => {
  const navigation = useNavigation();
  const {scope, practice, passed, cards} = useSession(state => state.session);
  const stopped = useSession(state => state.stopped);
  const setStopped = useSession(state => state.setStopped);
  const begin = useSession(state => state.begin);

  const open = planning =>
    planning.then(
      plan => {
        const {session} = plan;
        if (!plan.word) {
          return showToast('Nothing to study here right now.');
        }
        begin(plan);
        if (session.scope.id) {
          navigation.setParams({
            practice: undefined,
            ...studyParams(session.scope, Boolean(session.practice)),
          });
        }
      },
      error => showToast(reasonFor(causeOf(error))),
    );
  const study = next => () => open(loadPlan(next, Date.now()));
  const practise = (title, chosen) => () =>
    open(planRound(chosenScope([], title), asPractice(chosen), Date.now()));

  const isLap = practice && scope.id;
  const leftInLap = isLap ? practice.total - practice.doneBefore - passed : 0;
  const nextRound = () => open(loadPracticePlan(scope, Date.now()));
  const onward = [
    stopped && {label: 'Keep going', onPress: () => setStopped(false)},
    leftInLap > 0 && {
      label: `Practise on: ${countOf(leftInLap, 'word')} to go`,
      onPress: nextRound,
    },
    due > 0 && {
      label: `Review ${countOf(due, 'due card')}`,
      onPress: study(DUE_SCOPE),
    },
    isLap && {label: 'Practise again', onPress: nextRound},
    newCards && {
      label: `${newCards.scope.title}: learn ${newCards.count} more`,
      onPress: study(newCards.scope),
    },
    unknown.length === 0 && {
      label: 'Practise these cards',
      onPress: practise(
        scope.title,
        cards.map(([wordId, kind]) => [wordId, kind]),
      ),
    },
  ].find(Boolean);

  const shared = {kind: 'outline', small: true, waiting, style};
  return (
    <>
      {onward && <Button {...shared} {...onward} testID="next-step" />}
      {unknown.length > 0 && (
        <Button
          {...shared}
          label="Practise the ones you did not know"
          testID="practise-missed"
          onPress={practise(
            'Another look',
            unknown.map(({wordId, kind, slot}) => [wordId, kind, slot]),
          )}
        />
      )}
    </>
  );
};

export default NextSteps;
