import Button from '../../components/ui/Button';
import {loadPlan, loadPracticePlan} from '../../db/plans';
import {DUE_SCOPE, chosenScope} from '../../domain/scopes';
import {countOf} from '../../domain/text';
import {useSessionStore} from '../../store/sessionStore';
import {useStartStudy} from '../../store/useStartStudy';

/** The most useful way on, and a round of the words just missed. */
const NextSteps = ({ending: {due, newWords, missed}, waiting, style}) => {
  const {scope, practice, words} = useSessionStore(state => state.session);
  const stopped = useSessionStore(state => state.stopped);
  const setStopped = useSessionStore(state => state.setStopped);
  const startStudy = useStartStudy();

  const onward = [
    stopped && {label: 'Keep going', onPress: () => setStopped(false)},
    due > 0 && {
      label: `Review ${countOf(due, 'due word')}`,
      onPress: () => startStudy(loadPlan(DUE_SCOPE, Date.now())),
    },
    newWords && {
      label: `${newWords.scope.title}: learn ${countOf(newWords.count, 'new word')}`,
      onPress: () => startStudy(loadPlan(newWords.scope, Date.now())),
    },
    missed.length === 0 && {
      label: practice ? 'Practise again' : 'Practise these words',
      onPress: () =>
        startStudy(
          loadPracticePlan(
            practice
              ? scope
              : chosenScope(
                  words.map(([id]) => id),
                  scope.title,
                ),
          ),
        ),
    },
  ].find(Boolean);

  const handlePractiseMissed = () =>
    startStudy(
      loadPracticePlan(
        chosenScope(
          missed.map(word => word.id),
          'Missed words',
        ),
      ),
    );

  const shared = {kind: 'outline', small: true, waiting, style};
  return (
    <>
      {onward && <Button {...shared} {...onward} testID="next-step" />}
      {missed.length > 0 && (
        <Button
          {...shared}
          label="Practise the words you missed"
          testID="practise-missed"
          onPress={handlePractiseMissed}
        />
      )}
    </>
  );
};

export default NextSteps;
