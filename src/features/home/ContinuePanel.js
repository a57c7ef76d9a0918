import Bubble from '../../components/Bubble';
import Icon from '../../components/Icon';
import Labelled from '../../components/Labelled';
import Panel from '../../components/Panel';
import {resumeSession} from '../../db/sessions';

import {useStartStudy} from '../../store/useStartStudy';

const ContinuePanel = ({unfinished: {id, title, passed, total}}) => {
  const startStudy = useStartStudy();

  return (
    <Panel
      row
      testID="continue-session"
      onPress={() => startStudy(resumeSession(id, Date.now()))}>
      <Bubble icon="play" fill="yellow" />
      <Labelled title="Continue" detail={`${title} · ${passed}/${total}`} />
      <Icon name="chevron-forward" tone="link" />
    </Panel>
  );
};

export default ContinuePanel;
