import {StyleSheet, View} from 'react-native';
import {perfectsOf, presentOf} from '../../domain/conjugation';
import AppText from '../ui/AppText';
import Labelled from '../ui/Labelled';
import Row from '../ui/Row';
import SpeakButton from '../card/SpeakButton';
import Fact from './Fact';
import FormTable from './FormTable';
import Note from './Note';

const OneForm = ({label, form}) => (
  <Fact
    label={label}
    aside={
      <AppText lang="it" bold style={styles.shrink}>
        {form}
      </AppText>
    }
  />
);

const Tenses = ({verb, full}) => {
  const perfects = perfectsOf(verb);
  return (
    <>
      <FormTable label="Present" rows={presentOf(verb)} speakable={full} />
      {full
        ? perfects.map(({auxiliary, rows}) => (
            <FormTable
              key={auxiliary}
              label={`Passato prossimo with ${auxiliary}`}
              rows={rows}
              speakable
            />
          ))
        : perfects.length > 0 && (
            <OneForm
              label="Passato prossimo"
              form={perfects.map(({rows}) => rows[0].form).join(', ')}
            />
          )}
    </>
  );
};

/** A word's grammar, example and note: brief on a card, `full` in Word detail. */
const WordFacts = ({word, full}) => (
  <View style={styles.facts}>
    {word.plural && <OneForm label="Plural" form={word.plural} />}
    {word.feminine && <OneForm label="Feminine" form={word.feminine} />}
    {word.present && <Tenses verb={word} full={full} />}
    {word.example && (
      <Row gap={0} style={styles.example}>
        <Labelled
          variant="body"
          lang="it"
          title={word.example.it}
          detail={word.example.en}
        />
        <SpeakButton text={word.example.it} label="Say the example" size={20} />
      </Row>
    )}
    {word.note && <Note text={word.note} />}
  </View>
);

const styles = StyleSheet.create({
  facts: {gap: 6},
  shrink: {flexShrink: 1},
  example: {paddingLeft: 12, paddingVertical: 4},
});

export default WordFacts;
