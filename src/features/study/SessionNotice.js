import {StyleSheet} from 'react-native';
import LimitButton from '../../components/card/LimitButton';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import FeedbackLine from '../../components/ui/FeedbackLine';
import Icon from '../../components/ui/Icon';
import Panel from '../../components/ui/Panel';
import {saveFailure} from '../../domain/failures';
import {offersBreak} from '../../domain/session';
import {formatCount} from '../../domain/text';
import {useSession} from '../../store/sessionStore';
import {SIZE} from '../../theme';

const BreakOffer = () => {
  const {passed, queue} = useSession(state => state.session);
  const setStopped = useSession(state => state.setStopped);
  return (
    <Panel row testID="break" style={styles.notice}>
      <AppText variant="caption" style={styles.text}>
        {formatCount(passed)} done! Stop here, or carry on with the other{' '}
        {formatCount(queue.length)}.
      </AppText>
      <Button
        kind="quiet"
        label="Stop here"
        testID="stop-here"
        onPress={() => setStopped(true)}
      />
    </Panel>
  );
};

/** A failed save, why this is practice, or a place to stop. None stands in the way of the next card. */
const SessionNotice = ({compact}) => {
  const failure = useSession(state => state.failure);
  const rest = useSession(state => state.rest);
  const isBreak = useSession(
    state => !state.stopped && offersBreak(state.session),
  );

  if (failure) {
    return (
      <Panel row testID="save-error" style={styles.notice}>
        <Icon name="alert-circle" tone="danger" />
        <FeedbackLine text={saveFailure(failure)} style={styles.text} />
      </Panel>
    );
  }
  if (compact) {
    return null;
  }
  if (rest) {
    return (
      <Panel style={styles.notice}>
        <AppText variant="caption">{rest.reason}</AppText>
        {rest.isAtLimit && <LimitButton />}
      </Panel>
    );
  }
  return isBreak && <BreakOffer />;
};

const styles = StyleSheet.create({
  notice: {
    columnGap: 12,
    rowGap: 0,
    marginHorizontal: SIZE.gutter,
    marginTop: 8,
    paddingVertical: 6,
  },
  text: {flex: 1},
});

export default SessionNotice;
