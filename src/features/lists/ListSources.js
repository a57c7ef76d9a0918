import Button from '../../components/ui/Button';

const ListSources = ({onChoose}) => (
  <>
    <Button
      icon="create"
      label="New list"
      testID="new-list"
      onPress={() => onChoose('ListForm')}
    />
    <Button
      kind="outline"
      icon="document-text"
      label="Import file"
      testID="import-file"
      onPress={() => onChoose('Import')}
    />
    <Button
      kind="outline"
      icon="library"
      label="Catalog"
      testID="open-catalog"
      onPress={() => onChoose('Catalog')}
    />
  </>
);

export default ListSources;
