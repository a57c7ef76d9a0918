import {StyleSheet, View} from 'react-native';
import AppText from '../../components/ui/AppText';
import CardSurface from '../../components/card/CardSurface';
import CardTools from '../../components/card/CardTools';
import WordFacts from '../../components/words/WordFacts';
import Headword from '../../components/card/Headword';
import StatusBadge from '../../components/words/StatusBadge';
import {frontOf, kindOf} from '../../domain/words';

const WordCard = ({word}) => (
  <CardSurface style={styles.card}>
    <CardTools word={word} spoken={frontOf(word)}>
      <StatusBadge status={word.status} testID="word-status" />
      <AppText variant="caption" tone="muted" bold>
        {kindOf(word)}
      </AppText>
    </CardTools>
    <View style={styles.meaning}>
      <Headword
        text={frontOf(word)}
        lang="it"
        largest={40}
        testID="word-term"
      />
      <AppText variant="title" tone="muted" center testID="word-translation">
        {word.translation}
      </AppText>
    </View>
    <WordFacts word={word} full />
  </CardSurface>
);

const styles = StyleSheet.create({
  card: {paddingBottom: 24},
  meaning: {paddingBottom: 20},
});

export default WordCard;
