import {useState} from 'react';
import AppText from '../../components/ui/AppText';
import BusyLine from '../../components/ui/BusyLine';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import Screen from '../../components/ui/Screen';
import {prepareTwins} from '../../db/twins';
import {LIMITS} from '../../domain/import';
import {pickFile} from '../../services/files/pickFile';
import {prepareToRead, readTable} from '../../services/files/readTable';
import ImportRefusal from './ImportRefusal';
import ImportPreview from './ImportPreview';
import useTarget from './useTarget';

const ImportScreen = () => {
  const [{fileName, reading, error, isBusy}, setState] = useState({});
  const target = useTarget();

  const handlePick = async () => {
    try {
      const picking = pickFile();
      // These take a moment the first time, which the learner spends choosing.
      prepareToRead().then(prepareTwins);
      const picked = await picking;
      if (picked) {
        setState({isBusy: true});
        const read = await readTable(picked).finally(picked.release);
        target.nameAfter(picked.name);
        setState({fileName: picked.name, reading: read});
      }
    } catch (failure) {
      setState({error: failure});
    }
  };

  if (reading) {
    return (
      <ImportPreview
        fileName={fileName}
        reading={reading}
        target={target}
        onReread={next => setState({fileName, reading: next})}
        onPickAnother={handlePick}
      />
    );
  }
  return (
    <Screen
      title="Import file"
      footer={
        isBusy ? (
          <BusyLine label="Reading the file…" />
        ) : (
          <Button
            label={error ? 'Choose another file' : 'Choose a file'}
            testID="pick-file"
            onPress={handlePick}
          />
        )
      }>
      {error ? (
        <ImportRefusal error={error} />
      ) : (
        <EmptyState
          icon="document-text"
          title="Two columns: word, translation"
          message="Choose a .csv, .xlsx or .xls file, or text exported from Anki. You see a preview before anything is saved.">
          <AppText variant="caption" tone="muted" center>
            {LIMITS}
          </AppText>
        </EmptyState>
      )}
    </Screen>
  );
};

export default ImportScreen;
