import {StyleSheet} from 'react-native';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Icon from '../../components/ui/Icon';
import FeedbackLine from '../../components/ui/FeedbackLine';
import Panel from '../../components/ui/Panel';
import {offersBreak, positionOf} from '../../domain/session';
import {formatCount} from '../../domain/text';

import {useSessionStore} from '../../store/sessionStore';
import {SAVE_FAILED} from '../../store/toastStore';
import {SIZE} from '../../theme';

/** A failed save, why this is practice, or a place to stop. None stands in the way of the next card. */
const SessionNotice = () => {
  const session = useSessionStore(state => state.session);
  const failed = useSessionStore(state => state.failed);
  const stopped = useSessionStore(state => state.stopped);
  const setStopped = useSessionStore(state => state.setStopped);
  const position = positionOf(session);

  if (failed) {
    return (
      <Panel row testID="save-error" style={styles.notice}>
        <Icon name="alert-circle" tone="danger" />
        <FeedbackLine text={SAVE_FAILED} style={styles.text} />
      </Panel>
    );
  }
  if (session.practice?.reason && session.steps.length === 0) {
    return (
      <Panel style={styles.notice}>
        <AppText variant="caption">{session.practice.reason}</AppText>
      </Panel>
    );
  }
  return (
    !stopped &&
    offersBreak(session, position) && (
      <Panel row testID="break" style={styles.notice}>
        <AppText variant="caption" style={styles.text}>
          {formatCount(position.passed)} done! Stop here, or carry on with the
          other {formatCount(position.total - position.passed)}.
        </AppText>
        <Button
          kind="quiet"
          label="Stop here"
          testID="stop-here"
          onPress={() => setStopped(true)}
        />
      </Panel>
    )
  );
};

const styles = StyleSheet.create({
  notice: {marginHorizontal: SIZE.gutter, marginTop: 8, paddingVertical: 6},
  text: {flex: 1},
});

export default SessionNotice;
