import {setKindActive, useIsKindActive} from '../../store/settingsStore';
import Switch from '../ui/Switch';

/** Turns a kind of card on or off. Off hides its cards and keeps their schedules. */
const KindSwitch = ({kind, ...props}) => (
  <Switch
    isOn={useIsKindActive(kind)}
    onChange={isOn => setKindActive(kind, isOn)}
    {...props}
  />
);

export default KindSwitch;
