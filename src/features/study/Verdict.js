import {StyleSheet, View} from 'react-native';
import AppText from '../../components/ui/AppText';
import Letters from '../../components/words/Letters';
import {ANNOUNCED} from '../../services/screenReader';
import {FILLS, RADIUS, RATING_FILLS} from '../../theme';

/** What the learner's answer was worth, in the colour of the rating that goes with it. */
export const VerdictLine = ({verdict: {message, grade}}) => (
  <View style={[styles.verdict, {backgroundColor: FILLS[RATING_FILLS[grade]]}]}>
    <AppText tone="onFill" bold center testID="answer-verdict" {...ANNOUNCED}>
      {message}
    </AppText>
  </View>
);

export const TypedLine = ({verdict: {typed, marks}}) => (
  <AppText tone="muted" center>
    You typed{' '}
    <AppText lang="it" bold testID="answer-typed">
      <Letters text={typed} marks={marks.typed} />
    </AppText>
  </AppText>
);

const styles = StyleSheet.create({
  verdict: {
    alignSelf: 'center',
    maxWidth: '100%',
    marginBottom: 6,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADIUS.button,
    borderBottomLeftRadius: 0,
  },
});
