import {ScrollView, StyleSheet, View} from 'react-native';
import AppText from '../../components/ui/AppText';
import CardTools from '../../components/card/CardTools';
import WordFacts from '../../components/words/WordFacts';
import Headword from '../../components/card/Headword';
import {kindOf} from '../../domain/words';
import {ANNOUNCED} from '../../services/screenReader';

// Longer questions scroll with the answer, so that they cannot crowd it out.
const FITS_TOP_LINE = 28;

// On a small phone the end of a long card is out of sight, and the bar says so.
const showScrollBar = view => {
  view?.flashScrollIndicators();
};

const CardBack = ({word, prompt}) => {
  const {text, lang} = prompt.question;
  const onTop = text.length <= FITS_TOP_LINE;
  const question = (
    <AppText
      variant={onTop ? 'subhead' : 'body'}
      tone="muted"
      lang={lang}
      center={!onTop}
      testID="card-term"
      style={styles.question}>
      {text}
    </AppText>
  );
  return (
    <>
      <CardTools word={word} spoken={prompt.italian}>
        {onTop && question}
      </CardTools>
      <ScrollView
        ref={showScrollBar}
        persistentScrollbar
        tabIndex={0}
        contentContainerStyle={styles.body}>
        <View style={styles.spare} />
        <View style={styles.answer}>
          <Headword
            {...prompt.answer}
            largest={word.present ? 34 : 40}
            testID="card-translation"
            {...ANNOUNCED}
          />
          {word.pos && !word.present && (
            <AppText variant="caption" tone="muted" center>
              {kindOf(word)}
            </AppText>
          )}
          {!onTop && question}
        </View>
        <WordFacts word={word} />
        <View style={styles.spare} />
      </ScrollView>
    </>
  );
};

const styles = StyleSheet.create({
  question: {maxWidth: '100%'},
  body: {flexGrow: 1, paddingHorizontal: 2, paddingBottom: 12},
  answer: {flexGrow: 1, paddingBottom: 8, justifyContent: 'center', gap: 2},
  // Spare height is shared above and below, so the grammar stays near the answer.
  spare: {flexGrow: 1},
});

export default CardBack;
