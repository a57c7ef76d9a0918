import {StyleSheet, View} from 'react-native';
import AppText from '../../components/ui/AppText';
import Panel from '../../components/ui/Panel';
import QueryFallback from '../../components/ui/QueryFallback';
import Row from '../../components/ui/Row';
import Screen from '../../components/ui/Screen';
import Example from '../../components/words/Example';
import Fact from '../../components/words/Fact';
import Note from '../../components/words/Note';
import GUIDES from '../../content/tenses.json';
import {TENSES} from '../../domain/grammar/tenses';

const Endings = ({columns, rows}) => (
  <Fact>
    {[['', ...columns], ...rows].map(([label, ...cells], line) => (
      <Row key={label} gap={4} style={styles.line}>
        <AppText variant="caption" tone="muted" style={styles.person}>
          {label}
        </AppText>
        {cells.map((cell, index) => (
          <AppText
            key={index}
            lang="it"
            bold
            tone={line === 0 ? 'link' : 'text'}
            style={styles.cell}>
            {cell}
          </AppText>
        ))}
      </Row>
    ))}
  </Fact>
);

const TenseGuideScreen = ({route}) => {
  const tense = TENSES.find(({name}) => name === route.params.tense);
  const guide = GUIDES[tense?.name];
  return (
    <Screen textOnly title={tense?.title ?? 'Tense'}>
      {guide ? (
        <>
          <Panel title="When it is used" testID="tense-use">
            <Note text={guide.use} variant="body" style={null} />
          </Panel>
          <Panel title="Regular endings">
            <Endings {...guide.endings} />
          </Panel>
          <Panel title="Examples">
            <View style={styles.examples}>
              {guide.examples.map(example => (
                <Example key={example.it} {...example} />
              ))}
            </View>
          </Panel>
        </>
      ) : (
        <QueryFallback data={null} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  line: {minHeight: 30},
  person: {flex: 3},
  cell: {flex: 4},
  examples: {marginLeft: -12},
});

export default TenseGuideScreen;
