import {useEffect, useState} from 'react';
import KindSwitch from '../../components/card/KindSwitch';
import AppText from '../../components/ui/AppText';
import Panel from '../../components/ui/Panel';
import {useSettingsStore} from '../../store/settingsStore';

/** Offers recall on one summary: the first on which it `isReady`. */
const RecallOffer = ({isReady}) => {
  const change = useSettingsStore(state => state.change);
  const [isShown, setIsShown] = useState(false);
  useEffect(() => {
    if (isReady) {
      setIsShown(true);
      change('recallOffered', true);
    }
  }, [isReady, change]);
  return (
    isShown && (
      <Panel title="Could you say them too?" testID="recall-offer">
        <AppText tone="muted">
          You recognise some words by now. Recall cards show their English, and
          you say or type the Italian.
        </AppText>
        <KindSwitch
          kind="recall"
          label="Recall"
          detail="Also in Settings."
          testID="recall-accept"
        />
      </Panel>
    )
  );
};

export default RecallOffer;
