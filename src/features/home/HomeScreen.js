import {StyleSheet, View} from 'react-native';
import Columns from '../../components/ui/Columns';
import IconButton from '../../components/ui/IconButton';
import QueryFallback from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import {loadHome} from '../../store/unfinished';
import {useLiveQuery} from '../../store/useLiveQuery';
import BackupOffer from './BackupOffer';
import ContinuePanel from './ContinuePanel';
import DuePanel from './DuePanel';
import FavouritesStrip from './FavouritesStrip';
import QuickStarts from './QuickStarts';
import Streak from './Streak';
import Totals from './Totals';

const HomeScreen = ({navigation}) => {
  const home = useLiveQuery(loadHome);
  const {data} = home;
  return (
    <Screen
      title="Ciao!"
      tab
      actions={
        <>
          {data?.streak > 0 && <Streak days={data.streak} />}
          <IconButton
            icon="search"
            size={28}
            label="Search"
            testID="open-search"
            onPress={() => navigation.navigate('Search')}
          />
        </>
      }>
      {data ? (
        <View style={styles.sections}>
          <Columns
            gap={20}
            first={
              <View style={styles.today}>
                {data.unfinished && (
                  <ContinuePanel unfinished={data.unfinished} />
                )}
                <DuePanel {...data} />
                <Totals counts={data.counts} />
              </View>
            }
            second={<QuickStarts {...data} />}
          />
          <FavouritesStrip
            words={data.favourites}
            count={data.favouriteCount}
          />
          <BackupOffer counts={data.counts} now={data.now} />
        </View>
      ) : (
        <QueryFallback {...home} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  sections: {gap: 20},
  today: {gap: 10},
});

export default HomeScreen;
