import AppText from '../../components/ui/AppText';
import Screen from '../../components/ui/Screen';
import WordList from '../../components/words/WordList';

const SearchScreen = () => (
  <Screen title="Search" fixed>
    <WordList
      autoFocus
      reachesOut
      empty={
        <AppText tone="muted" center>
          Find a word in any topic or list, by its meaning or by any of its
          forms.
        </AppText>
      }
    />
  </Screen>
);

export default SearchScreen;
