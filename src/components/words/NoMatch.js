import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import AppText from '../ui/AppText';
import AddToList from './AddToList';

const NoMatch = ({query}) => {
  const navigation = useNavigation();
  return (
    <View style={styles.miss}>
      <AppText tone="muted" center>
        No word here matches “{query}”.
      </AppText>
      <AddToList
        label="Add it to a list"
        testID="add-missing"
        onChoose={async ({id}) =>
          navigation.navigate('WordForm', {listId: id, term: query})
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({miss: {gap: 12, paddingTop: 8}});

export default NoMatch;
