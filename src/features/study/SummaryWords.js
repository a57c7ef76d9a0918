import AppText from '../../components/ui/AppText';
import Labelled from '../../components/ui/Labelled';
import Panel from '../../components/ui/Panel';
import {questionOf} from '../../domain/cards/questions';
import {frontOf} from '../../domain/words';
import {LISTED} from './loadEnding';

const lineOf = (word, {kind, slot}) => {
  const {answer, person, label} = slot ? questionOf(word, kind, {slot}) : {};
  return person
    ? {title: answer.text, detail: [word.term, person, label].join(' · ')}
    : {title: frontOf(word), detail: word.translation};
};

/** The cards of `answers`, whose `words` have been read. */
const SummaryWords = ({title, answers, words}) =>
  answers.length > 0 && (
    <Panel title={`${title}: ${answers.length}`}>
      {answers.slice(0, LISTED).map(answer => {
        const word = words.find(({id}) => id === answer.wordId);
        return (
          word && (
            <Labelled
              key={word.id + answer.kind}
              variant="body"
              lang="it"
              {...lineOf(word, answer)}
            />
          )
        );
      })}
      {answers.length > LISTED && (
        <AppText tone="muted">and {answers.length - LISTED} more</AppText>
      )}
    </Panel>
  );

export default SummaryWords;
