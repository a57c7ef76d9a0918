import useStartStudy from '../../components/hooks/useStartStudy';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Choices from '../../components/ui/Choices';
import Panel from '../../components/ui/Panel';
import Screen from '../../components/ui/Screen';
import TenseChoices from '../../components/words/TenseChoices';
import {DRILL_SCOPE} from '../../domain/scopes';
import {useSetting} from '../../store/settingsStore';

const FILTERS = {
  irregularOnly: ['Verbs', 'All', 'Irregular'],
  metOnly: ['From', 'The whole topic', 'Verbs I have met'],
};

/** Sets up free practice of verb forms. The choices are remembered. */
const DrillScreen = () => {
  const [drill, setDrill] = useSetting('drill');
  const startStudy = useStartStudy();
  const {tenses} = drill;
  const handleTense = name =>
    setDrill(latest => ({
      ...latest,
      tenses: latest.tenses.includes(name)
        ? latest.tenses.filter(each => each !== name)
        : [...latest.tenses, name],
    }));
  return (
    <Screen
      title="Free practice"
      footer={
        <Button
          label={tenses.length > 0 ? 'Practise' : 'Choose a tense'}
          testID="start-drill"
          disabled={tenses.length === 0}
          onPress={() => startStudy(DRILL_SCOPE, {practice: true})}
        />
      }>
      <Panel>
        <TenseChoices
          label="Tenses"
          idPrefix="drill"
          value={tenses}
          onChange={handleTense}
        />
      </Panel>
      <Panel>
        {Object.entries(FILTERS).map(([field, [label, ...labels]]) => (
          <Choices
            key={field}
            label={label}
            options={[false, true].map(value => ({
              value,
              label: labels[Number(value)],
              testID: `${field}-${value}`,
            }))}
            value={drill[field]}
            onChange={value =>
              setDrill(latest => ({...latest, [field]: value}))
            }
          />
        ))}
      </Panel>
      <AppText variant="caption" tone="muted" center>
        Practice changes no review dates.
      </AppText>
    </Screen>
  );
};

export default DrillScreen;
