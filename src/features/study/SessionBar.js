import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/ui/AppText';
import IconButton from '../../components/ui/IconButton';
import Row from '../../components/ui/Row';
import {canUndo, positionOf} from '../../domain/session';
import {modeOf} from '../../store/sessionModes';
import {useSession} from '../../store/sessionStore';
import {themed} from '../../theme';

const SessionBar = () => {
  const styles = useStyles();
  const navigation = useNavigation();
  const session = useSession(state => state.session);
  const undo = useSession(state => state.undo);
  const {passed, total} = positionOf(session);
  return (
    <Row gap={6} style={styles.bar}>
      <IconButton
        icon="close"
        label="Leave the session"
        testID="leave"
        onPress={navigation.goBack}
      />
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
      <IconButton
        icon="arrow-undo"
        label="Undo"
        testID="undo"
        disabled={!canUndo(session)}
        onPress={undo}
      />
    </Row>
  );
};

const useStyles = themed(colors =>
  StyleSheet.create({
    bar: {paddingHorizontal: 6, paddingTop: 6},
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

export default SessionBar;
