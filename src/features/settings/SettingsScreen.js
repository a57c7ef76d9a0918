import Columns from '../../components/ui/Columns';
import Panel from '../../components/ui/Panel';
import KindSwitch from '../../components/card/KindSwitch';
import Screen from '../../components/ui/Screen';
import {TRANSLATION_LANGUAGES} from '../../config/languages';
import Backup from './Backup';
import ResetAll from './ResetAll';
import SettingChoices from './SettingChoices';
import SettingStepper from './SettingStepper';
import SettingSwitch from './SettingSwitch';
import Snapshots from './Snapshots';
import VoiceSettings from './VoiceSettings';

const THEMES = {system: 'System', light: 'Light', dark: 'Dark'};

const SettingsScreen = () => (
  <Screen title="Settings" tab>
    <Columns
      first={
        <>
          <Panel>
            <SettingChoices field="theme" label="Theme" labels={THEMES} />
          </Panel>
          <Panel>
            <SettingStepper
              field="dailyNewLimit"
              label="New words a day"
              min={5}
              max={50}
              step={5}
            />
            <KindSwitch
              kind="recall"
              testID="recallOn"
              label="Recall"
              detail="Also asks for the Italian of words you know, typed if you like."
            />
          </Panel>
          <Backup />
          <VoiceSettings />
        </>
      }
      second={
        <>
          <Panel>
            <SettingChoices
              field="translationLang"
              label="Translation language, for “Suggest translation” only"
              labels={TRANSLATION_LANGUAGES}
              twoColumns
            />
          </Panel>
          <Panel>
            <SettingSwitch
              field="monitoringOptIn"
              label="Send crash reports"
              detail="Reports go to Bugsnag, and hold none of your words or lists."
            />
          </Panel>
          <Snapshots />
          <ResetAll />
        </>
      }
    />
  </Screen>
);

export default SettingsScreen;
