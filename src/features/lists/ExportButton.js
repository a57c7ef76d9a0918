import IconButton from '../../components/ui/IconButton';
import useSingleFlight from '../../components/hooks/useSingleFlight';
import {loadWords} from '../../db/words';
import {csvOf} from '../../domain/import/listCsv';
import {listScope} from '../../domain/scopes';
import {shareFile} from '../../services/files/shareFile';
import {tryToSave} from '../../store/toastStore';

const loadAsWritten = async list =>
  (await loadWords(listScope(list))).map(({storedTerm, translation}) => ({
    term: storedTerm,
    translation,
  }));

const exportList = async list =>
  shareFile({
    name: `${list.name}.csv`,
    mimeType: 'text/csv',
    bytes: csvOf(await loadAsWritten(list)),
  });

const ExportButton = ({list}) => {
  const [handleExport] = useSingleFlight(() => tryToSave(exportList(list)));
  return (
    <IconButton
      icon="share-outline"
      label="Export as CSV"
      testID="export-list"
      disabled={list.count === 0}
      onPress={handleExport}
    />
  );
};

export default ExportButton;
