import {useState} from 'react';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import Screen from '../../components/ui/Screen';
import {LIMITS} from '../../domain/import';
import {pickFile} from '../../services/files/pickFile';
import {readTable} from '../../services/files/readTable';
import ImportRefusal from './ImportRefusal';
import ImportPreview from './ImportPreview';
import BusyLine from '../../components/ui/BusyLine';

const ImportScreen = () => {
  const [{file, table, error, reading}, setState] = useState({});

  const handlePick = async () => {
    try {
      const picked = await pickFile();
      if (picked) {
        setState({reading: true});
        const read = await readTable(picked).finally(picked.release);
        setState({file: picked, table: read});
      }
    } catch (failure) {
      setState({error: failure});
    }
  };

  if (table) {
    return (
      <ImportPreview
        fileName={file.name}
        table={table}
        onPickAnother={handlePick}
      />
    );
  }
  return (
    <Screen
      title="Import file"
      footer={
        reading ? (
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
