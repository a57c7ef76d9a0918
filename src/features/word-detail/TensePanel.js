import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import Button from '../../components/ui/Button';
import Panel from '../../components/ui/Panel';
import FormTable from '../../components/words/FormTable';
import TenseChoices from '../../components/words/TenseChoices';
import {TENSES, tablesOf} from '../../domain/grammar';

/** A verb's tenses, one at a time, opening at `first` if it has that one. */
const TensePanel = ({verb, first}) => {
  const navigation = useNavigation();
  const tenses = useMemo(
    () =>
      TENSES.map(tense => ({
        ...tense,
        tables: tablesOf(verb, tense.name),
      })).filter(({tables}) => tables.length > 0),
    [verb],
  );
  const [chosen, setChosen] = useState(first);
  const {name, title, tables} =
    tenses.find(tense => tense.name === chosen) ?? tenses[0];
  return (
    <Panel>
      <TenseChoices
        label="Tense"
        hideLabel
        idPrefix="show"
        tenses={tenses}
        value={name}
        onChange={setChosen}
      />
      {tables.map(({auxiliary, rows}) => (
        <FormTable
          key={name + auxiliary}
          label={auxiliary ? `${title} with ${auxiliary}` : title}
          rows={rows}
          speakable
        />
      ))}
      <Button
        kind="quiet"
        icon="help-circle-outline"
        label={`About the ${title.toLowerCase()}`}
        testID="about-tense"
        onPress={() => navigation.navigate('TenseGuide', {tense: name})}
      />
    </Panel>
  );
};

export default TensePanel;
