import Bubble from '../../components/Bubble';
import Icon from '../../components/Icon';
import Labelled from '../../components/Labelled';
import Panel from '../../components/Panel';
import {loadUnfinishedSession, resumeSession} from '../../db/sessions';
import {positionOf} from '../../domain/session';
import {useLiveQuery} from '../../store/useLiveQuery';
import {useStartStudy} from '../../store/useStartStudy';

const ContinuePanel = () => {
  const {data: session} = useLiveQuery(loadUnfinishedSession);
  const startStudy = useStartStudy();
  if (!session) {
    return null;
  }
  const {passed, total} = positionOf(session);
  return (
    <Panel
      row
      testID="continue-session"
      onPress={() => startStudy(resumeSession(session.id, Date.now()))}>
      <Bubble icon="play" fill="yellow" />
      <Labelled
        title="Continue"
        detail={`${session.scope.title} · ${passed}/${total}`}
      />
      <Icon name="chevron-forward" tone="link" />
    </Panel>
  );
};

export default ContinuePanel;
