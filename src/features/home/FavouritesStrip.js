import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Icon from '../../components/ui/Icon';
import Panel from '../../components/ui/Panel';
import useHasDrawn from '../../components/hooks/useHasDrawn';
import useStartStudy from '../../components/hooks/useStartStudy';
import {FAVOURITES_SCOPE} from '../../domain/scopes';
import {SIZE} from '../../theme';
import FavouriteCard, {LEAST_WIDTH} from './FavouriteCard';
import Section from './Section';

const FavouritesStrip = ({words, count}) => {
  const startStudy = useStartStudy();
  const {width} = useWindowDimensions();
  // Those out of sight wait for a later frame.
  const shown = useHasDrawn() ? words.length : Math.ceil(width / LEAST_WIDTH);
  if (count === 0) {
    return (
      <Section title="Favourites">
        <Panel row>
          <Icon name="star-outline" tone="star" />
          <AppText tone="muted" style={styles.hint}>
            Tap the star on any card to keep it here.
          </AppText>
        </Panel>
      </Section>
    );
  }
  return (
    <Section
      title="Favourites"
      aside={
        <Button
          kind="quiet"
          icon="repeat"
          label="Practise"
          aria-label="Practise favourites"
          testID="practise-favourites"
          onPress={() => startStudy(FAVOURITES_SCOPE, {practice: true})}
        />
      }>
      <ScrollView
        horizontal
        testID="favourites"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.cards}>
        {words.slice(0, shown).map(word => (
          <FavouriteCard key={word.id} word={word} />
        ))}
      </ScrollView>
      <AppText variant="caption" tone="muted">
        {count > words.length && `Your latest ${words.length} of ${count}. `}
        Tap to flip, hold to open.
      </AppText>
    </Section>
  );
};

const styles = StyleSheet.create({
  hint: {flex: 1},
  strip: {marginHorizontal: -SIZE.gutter},
  cards: {gap: 10, paddingHorizontal: SIZE.gutter},
});

export default FavouritesStrip;
