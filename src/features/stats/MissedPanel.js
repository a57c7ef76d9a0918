import {StyleSheet} from 'react-native';
import useStartStudy from '../../components/hooks/useStartStudy';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Labelled from '../../components/ui/Labelled';
import Panel from '../../components/ui/Panel';
import Row from '../../components/ui/Row';
import {MISSED_SCOPE} from '../../domain/scopes';
import {countOf} from '../../domain/text';
import {frontOf} from '../../domain/words';

const TIMES = {1: 'once', 2: 'twice'};

const MissedPanel = ({words}) => {
  const startStudy = useStartStudy();
  return (
    <Panel title={MISSED_SCOPE.title}>
      {words.map(word => (
        <Row key={word.id} accessible testID="missed-word">
          <Labelled
            variant="body"
            lang="it"
            title={frontOf(word)}
            detail={word.translation}
          />
          <AppText variant="caption" tone="muted" style={styles.misses}>
            {TIMES[word.misses] ?? countOf(word.misses, 'time')}
          </AppText>
        </Row>
      ))}
      <Button
        kind="outline"
        small
        icon="repeat"
        label="Practise"
        aria-label="Practise the words missed most"
        testID="practise-missed"
        onPress={() => startStudy(MISSED_SCOPE, {practice: true})}
      />
    </Panel>
  );
};

const styles = StyleSheet.create({misses: {flexShrink: 0}});

export default MissedPanel;
