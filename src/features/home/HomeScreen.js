import {StyleSheet, View} from 'react-native';
import QueryFallback from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import {loadHome} from '../../store/unfinished';
import {useLiveQuery} from '../../store/useLiveQuery';
import ContinuePanel from './ContinuePanel';
import DuePanel from './DuePanel';
import FavouritesStrip from './FavouritesStrip';
import QuickTopics from './QuickTopics';
import Totals from './Totals';

const HomeScreen = () => {
  const home = useLiveQuery(loadHome);
  const {data} = home;
  return (
    <Screen title="Ciao!" tab>
      {data ? (
        <View style={styles.sections}>
          <View style={styles.today}>
            {data.unfinished && <ContinuePanel unfinished={data.unfinished} />}
            <DuePanel counts={data.counts} now={data.now} />
            <Totals counts={data.counts} />
          </View>
          <QuickTopics recentIds={data.recentIds} allowance={data.allowance} />
          <FavouritesStrip
            words={data.favourites}
            count={data.favouriteCount}
          />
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
