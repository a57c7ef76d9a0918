import AppText from '../../components/ui/AppText';
import Panel from '../../components/ui/Panel';
import {useSettingsStore} from '../../store/settingsStore';
import {say, useVoiceStore} from '../../store/voiceStore';
import SettingStepper from './SettingStepper';
import SettingSwitch from './SettingSwitch';

const VoiceSettings = () => {
  const voiceOn = useSettingsStore(state => state.voiceOn);
  const installed = useVoiceStore(state => state.voice !== null);
  return (
    <Panel>
      <SettingSwitch
        field="voiceOn"
        label="Voice"
        detail="Shows a speaker on cards."
      />
      {!installed && (
        <AppText variant="caption" tone="muted">
          <AppText variant="caption" tone="danger" bold>
            Italian voice not installed
          </AppText>
          . Add one in your device’s text-to-speech settings.
        </AppText>
      )}
      {voiceOn && (
        <>
          <SettingSwitch
            field="autoPlay"
            label="Auto-play"
            detail="Says each word as its card appears."
          />
          <SettingStepper
            field="speechRate"
            label="Speech rate"
            min={0.5}
            max={1.5}
            step={0.1}
            format={rate => `${rate.toFixed(1)}×`}
            onChange={() => say('Buongiorno, come stai?')}
          />
        </>
      )}
    </Panel>
  );
};

export default VoiceSettings;
