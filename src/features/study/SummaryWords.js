import AppText from '../../components/ui/AppText';
import Labelled from '../../components/ui/Labelled';
import Panel from '../../components/ui/Panel';
import {frontOf} from '../../domain/words';

const SHOWN = 30;

const SummaryWords = ({title, words = []}) =>
  words.length > 0 && (
    <Panel title={`${title}: ${words.length}`}>
      {words.slice(0, SHOWN).map(word => (
        <Labelled
          key={word.id}
          variant="body"
          lang="it"
          title={frontOf(word)}
          detail={word.translation}
        />
      ))}
      {words.length > SHOWN && (
        <AppText tone="muted">and {words.length - SHOWN} more</AppText>
      )}
    </Panel>
  );

export default SummaryWords;
