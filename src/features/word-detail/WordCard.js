import {StyleSheet, View} from 'react-native';
import CardSurface from '../../components/card/CardSurface';
import CardTools from '../../components/card/CardTools';
import Headword from '../../components/card/Headword';
import AppText from '../../components/ui/AppText';
import Note from '../../components/words/Note';
import StatusBadge from '../../components/words/StatusBadge';
import WordFacts from '../../components/words/WordFacts';
import {questionOf} from '../../domain/cards/questions';
import {wordClassOf} from '../../domain/words';

const WordCard = ({word}) => {
  const {prompt, spoken} = questionOf(word, 'meaning');
  return (
    <CardSurface style={styles.card}>
      <CardTools word={word} spoken={spoken}>
        <StatusBadge status={word.status} testID="word-status" />
        <AppText variant="caption" tone="muted" bold>
          {wordClassOf(word)}
        </AppText>
      </CardTools>
      <View style={styles.meaning}>
        <Headword {...prompt} testID="word-term" />
        <AppText variant="title" tone="muted" center testID="word-translation">
          {word.translation}
        </AppText>
      </View>
      <WordFacts word={word} withoutTenses />
      {prompt.stress.length > 0 && (
        <Note text="The underlined vowel is stressed." />
      )}
    </CardSurface>
  );
};

const styles = StyleSheet.create({
  card: {gap: 4, paddingBottom: 24},
  meaning: {paddingBottom: 20},
});

export default WordCard;
