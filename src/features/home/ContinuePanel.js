import Bubble from '../../components/ui/Bubble';
import Icon from '../../components/ui/Icon';
import Labelled from '../../components/ui/Labelled';
import Panel from '../../components/ui/Panel';
import useStartStudy from '../../components/hooks/useStartStudy';

const ContinuePanel = ({unfinished: {scope, passed, total}}) => {
  const startStudy = useStartStudy();

  return (
    <Panel row testID="continue-session" onPress={() => startStudy(scope)}>
      <Bubble icon="play" fill="yellow" />
      <Labelled
        title="Continue"
        detail={`${scope.title} · ${passed}/${total}`}
      />
      <Icon name="chevron-forward" tone="link" />
    </Panel>
  );
};

export default ContinuePanel;
