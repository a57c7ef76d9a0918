import {useNavigation} from '@react-navigation/native';
import {useDeferredValue} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import CardTools from '../../components/card/CardTools';
import Headword from '../../components/card/Headword';
import AppText from '../../components/ui/AppText';
import IconButton from '../../components/ui/IconButton';
import FormTable from '../../components/words/FormTable';
import Letters from '../../components/words/Letters';
import WordFacts from '../../components/words/WordFacts';
import {wordClassOf} from '../../domain/words';
import {ANNOUNCED} from '../../services/screenReader';
import GuideButton from './GuideButton';
import {TypedLine, VerdictLine} from './Verdict';

// On a small phone the end of a long card is out of sight, and the bar says so.
const showScrollBar = view => {
  view?.flashScrollIndicators();
};

const DetailsButton = ({word, tense}) => {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="information-circle-outline"
      label="Open the word"
      testID="card-details"
      onPress={() =>
        navigation.navigate('WordDetail', {
          wordId: word.id,
          ...(tense && {tense}),
        })
      }
    />
  );
};

/** The Italian leads, whichever side it is, with the other side under it. */
const CardBack = ({card: {word, question}, verdict, compact}) => {
  const {prompt, answer, person, rows} = question;
  // These are out of sight for the first half of the turn, so the turn need not wait for them.
  const showsFacts = useDeferredValue(true, useReducedMotion());
  const sides = [
    {...answer, testID: 'card-translation', ...(!verdict && ANNOUNCED)},
    {...prompt, testID: 'card-term'},
  ];
  const [lead, {text, stress, ...under}] = answer.lang
    ? sides
    : sides.reverse();
  return (
    <>
      {!compact && (
        <CardTools
          word={word}
          spoken={question.spoken}
          actions={
            <>
              <GuideButton tense={question.tense} />
              <DetailsButton word={word} tense={question.tense} />
            </>
          }>
          {!rows && (
            <AppText variant="caption" tone="muted" bold>
              {wordClassOf(word)}
            </AppText>
          )}
        </CardTools>
      )}
      <ScrollView
        ref={showScrollBar}
        persistentScrollbar
        tabIndex={0}
        keyboardShouldPersistTaps="always"
        style={styles.scroller}
        contentContainerStyle={[styles.body, compact && styles.compact]}>
        <View style={styles.sides}>
          {verdict && <VerdictLine verdict={verdict} />}
          <Headword
            {...lead}
            marks={verdict?.marks.answer}
            variant={compact ? 'figure' : 'headword'}
          />
          {verdict && <TypedLine verdict={verdict} />}
          <AppText variant={compact ? 'body' : 'title'} tone="muted" center>
            <AppText
              variant={compact ? 'body' : 'title'}
              tone={answer.lang ? 'muted' : 'text'}
              {...under}>
              <Letters text={text} stress={stress} />
            </AppText>
            {person && (
              <>
                {' · '}
                <AppText
                  variant={compact ? 'body' : 'title'}
                  tone="muted"
                  testID="card-person">
                  {person}
                </AppText>
              </>
            )}
          </AppText>
        </View>
        {showsFacts &&
          (rows ? (
            <FormTable
              label={question.label}
              rows={rows}
              chosenSlot={question.slot}
              oneColumn
            />
          ) : (
            <WordFacts word={word} />
          ))}
      </ScrollView>
    </>
  );
};

const styles = StyleSheet.create({
  // A browser looks no further out than the nearest scroller, and would take a swipe for itself.
  scroller: {touchAction: 'pan-y'},
  body: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 18,
    paddingHorizontal: 2,
    paddingBottom: 20,
  },
  compact: {gap: 8, paddingBottom: 0},
  sides: {gap: 2},
});

export default CardBack;
