import KindSwitch from '../../components/card/KindSwitch';
import AppText from '../../components/ui/AppText';
import Panel from '../../components/ui/Panel';
import {TENSES} from '../../domain/grammar/tenses';

/** A switch to pause each tense that has `totals`. */
const BegunTenses = ({totals = {}}) => {
  const begun = TENSES.filter(({name}) => totals[name]);
  return (
    begun.length > 0 && (
      <Panel title="In your reviews">
        <AppText variant="caption" tone="muted">
          Turn a tense off to pause it. Its progress is kept.
        </AppText>
        {begun.map(({name, title}) => (
          <KindSwitch
            key={name}
            kind={name}
            label={title}
            testID={`reviewing-${name}`}
          />
        ))}
      </Panel>
    )
  );
};

export default BegunTenses;
