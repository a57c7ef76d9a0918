import useStartStudy from '../../components/hooks/useStartStudy';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import ProgressTile from '../../components/ui/ProgressTile';
import QueryFallback from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import TileGrid from '../../components/ui/TileGrid';
import DECKS from '../../content/decks.json';
import {loadKindTotals} from '../../db/overview';
import {TENSES} from '../../domain/grammar/tenses';
import {deckScope} from '../../domain/scopes';
import {setKindActive, useSettingsStore} from '../../store/settingsStore';
import {useLiveQuery} from '../../store/useLiveQuery';
import BegunTenses from './BegunTenses';

const LEVEL_FILLS = {A1: 'cyan', A2: 'blue', B1: 'coral'};

const ConjugateScreen = ({navigation}) => {
  const totals = useLiveQuery(loadKindTotals);
  const activeKinds = useSettingsStore(state => state.activeKinds);
  const startStudy = useStartStudy();
  const handleStart = tense => {
    // The write is queued ahead of the session's reads.
    activeKinds.includes(tense) || setKindActive(tense, true);
    startStudy(deckScope(tense));
  };
  return (
    <Screen
      title="Conjugate"
      footer={
        <Button
          kind="outline"
          label="Free practice"
          testID="free-practice"
          onPress={() => navigation.navigate('Drill')}
        />
      }>
      <AppText tone="muted">
        Tap a tense to learn it. Its verbs then come back in your reviews.
      </AppText>
      <QueryFallback {...totals} />
      {totals.data && (
        <TileGrid columnCounts={[3, 2]}>
          {TENSES.map(({name, title, level}) => (
            <ProgressTile
              key={name}
              testID={`tense-${name}`}
              title={title}
              bubble={{label: level, fill: LEVEL_FILLS[level]}}
              noun="verb"
              count={DECKS[name].length}
              {...totals.data[name]}
              isPaused={totals.data[name] && !activeKinds.includes(name)}
              onPress={() => handleStart(name)}
            />
          ))}
        </TileGrid>
      )}
      <BegunTenses totals={totals.data} />
    </Screen>
  );
};

export default ConjugateScreen;
