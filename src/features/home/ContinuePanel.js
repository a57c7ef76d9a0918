import Bubble from '../../components/ui/Bubble';
import Icon from '../../components/ui/Icon';
import Labelled from '../../components/ui/Labelled';
import Panel from '../../components/ui/Panel';
import {loadUnfinishedPlan} from '../../db/plans';

import {useStartStudy} from '../../store/useStartStudy';

const ContinuePanel = ({unfinished: {title, passed, total}}) => {
  const startStudy = useStartStudy();

  return (
    <Panel
      row
      testID="continue-session"
      onPress={() => startStudy(loadUnfinishedPlan(Date.now()))}>
      <Bubble icon="play" fill="yellow" />
      <Labelled title="Continue" detail={`${title} · ${passed}/${total}`} />
      <Icon name="chevron-forward" tone="link" />
    </Panel>
  );
};

export default ContinuePanel;
