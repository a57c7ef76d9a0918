import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import Labelled from '../../components/ui/Labelled';
import Panel from '../../components/ui/Panel';
import Tappable from '../../components/ui/Tappable';
import {describeList} from '../../domain/descriptions';
import AddButton from './AddButton';

const CatalogRow = ({entry, lists}) => {
  const navigation = useNavigation();
  const {id, title, level, words} = entry;
  return (
    <Panel row>
      <Tappable
        testID={`read-${id}`}
        style={styles.title}
        onPress={() => navigation.navigate('CatalogList', {catalogId: id})}>
        <Labelled
          title={title}
          detail={describeList({level, count: words.length})}
        />
      </Tappable>
      <AddButton small entry={entry} lists={lists} />
    </Panel>
  );
};

const styles = StyleSheet.create({title: {flex: 1}});

export default CatalogRow;
