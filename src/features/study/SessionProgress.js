import {StyleSheet, View} from 'react-native';
import AppText from '../../components/ui/AppText';
import Row from '../../components/ui/Row';
import {positionOf} from '../../domain/session';
import {modeOf} from '../../store/sessionModes';
import {useSession} from '../../store/sessionStore';
import {themed} from '../../theme';

const SessionProgress = () => {
  const styles = useStyles();
  const session = useSession(state => state.session);
  const {passed, total} = positionOf(session);
  return (
    <View style={styles.middle}>
      <Row>
        <AppText
          role="heading"
          bold
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.title}>
          {modeOf(session).titleOf(session.scope)}
        </AppText>
        <AppText
          tone="muted"
          bold
          maxFontSizeMultiplier={1.5}
          testID="session-progress">
          {`${passed}/${total}`}
        </AppText>
      </Row>
      <View
        accessible
        role="progressbar"
        aria-label="Cards done"
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={passed}
        style={styles.track}>
        <View
          style={[styles.done, {width: `${(100 * passed) / (total || 1)}%`}]}
        />
      </View>
    </View>
  );
};

const useStyles = themed(colors =>
  StyleSheet.create({
    middle: {flex: 1, gap: 4},
    title: {flex: 1},
    track: {
      height: 8,
      borderRadius: 4,
      overflow: 'hidden',
      backgroundColor: colors.card,
    },
    done: {flex: 1, borderRadius: 4, backgroundColor: colors.marks.blue},
  }),
);

export default SessionProgress;
