import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  briefPerfectOf,
  findInExample,
  inflectionsOf,
  tablesOf,
} from '../../domain/grammar';
import {isVerb} from '../../domain/words';
import AppText from '../ui/AppText';
import Example from './Example';
import Fact from './Fact';
import FormTable from './FormTable';
import Letters from './Letters';
import Note from './Note';

// Up to this many forms get a line each, and more get a table.
const LINES = 3;

const OneForm = ({label, form, stress}) => (
  <Fact
    label={label}
    aside={
      <AppText lang="it" bold style={styles.shrink}>
        <Letters text={form} stress={stress} />
      </AppText>
    }
  />
);

const Inflections = ({word}) => {
  const rows = inflectionsOf(word);
  return rows.length > LINES ? (
    <FormTable rows={rows} />
  ) : (
    rows.map(({label, ...row}) => (
      <OneForm
        key={label}
        label={label[0].toUpperCase() + label.slice(1)}
        {...row}
      />
    ))
  );
};

const BriefTenses = ({verb}) => {
  const perfect = briefPerfectOf(verb);
  return (
    <>
      <FormTable label="Presente" rows={tablesOf(verb, 'presente')[0].rows} />
      {perfect && <OneForm label="Passato prossimo" {...perfect} />}
    </>
  );
};

/** A word's forms, example and note. A verb's two first tenses show unless `withoutTenses`. */
const WordFacts = ({word, withoutTenses}) => {
  const [start, end] = (word.example && findInExample(word)) ?? [];
  return (
    <View style={styles.facts}>
      {word.preposition && (
        <OneForm label="Used with" form={`${word.term} ${word.preposition}`} />
      )}
      {!isVerb(word) && <Inflections word={word} />}
      {isVerb(word) && !withoutTenses && <BriefTenses verb={word} />}
      {word.example && <Example {...word.example} start={start} end={end} />}
      {word.note && <Note text={word.note} />}
    </View>
  );
};

const styles = StyleSheet.create({
  facts: {gap: 6},
  shrink: {flexShrink: 1},
});

export default memo(WordFacts);
