import {StyleSheet, View, useWindowDimensions} from 'react-native';
import useIsTablet from '../../components/hooks/useIsTablet';
import {LargeType} from '../../components/ui/AppText';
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
  const {width, height} = useWindowDimensions();
  const isTablet = useIsTablet();
  const gap = isTablet ? 32 : 20;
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
        <LargeType value={isTablet}>
          <View style={{gap}}>
            <Columns
              gap={gap}
              stacked={height > width}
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
        </LargeType>
      ) : (
        <QueryFallback {...home} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({today: {gap: 10}});

export default HomeScreen;
