import {memo} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../components/ui/AppText';
import Icon from '../../components/ui/Icon';
import Labelled from '../../components/ui/Labelled';
import Panel from '../../components/ui/Panel';
import {frontOf} from '../../domain/words';
import {RADIUS} from '../../theme';

const KnownRow = ({word, isTicked, onToggle}) => (
  <Panel
    row
    rapid
    role="checkbox"
    aria-checked={isTicked}
    testID="known-row"
    style={styles.row}
    onPress={() => onToggle(word.id)}>
    <Icon
      name={isTicked ? 'checkbox' : 'square-outline'}
      tone={isTicked ? 'link' : 'outline'}
      size={28}
    />
    <Labelled lang="it" title={frontOf(word)} detail={word.translation} />
    <AppText variant="caption" tone="muted" bold style={styles.level}>
      {word.level}
    </AppText>
  </Panel>
);

const styles = StyleSheet.create({
  row: {paddingVertical: 9, paddingHorizontal: 14, borderRadius: RADIUS.row},
  level: {flexShrink: 0},
});

export default memo(KnownRow);
