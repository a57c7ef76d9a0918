import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {SIZE} from '../../theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

/** A tab has a large title; a pushed screen has a way back. Children sit at the right. */
const Header = ({title, tab, children}) => {
  const navigation = useNavigation();
  return (
    <Row gap={4} style={[styles.header, tab && styles.tab]}>
      {!tab && (
        <IconButton
          icon="chevron-back"
          label="Back"
          testID="back"
          onPress={navigation.goBack}
        />
      )}
      <AppText
        role="heading"
        variant={tab ? 'figure' : 'title'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        style={styles.title}>
        {title}
      </AppText>
      {children}
    </Row>
  );
};

const styles = StyleSheet.create({
  header: {minHeight: 52, paddingHorizontal: 6, paddingVertical: 4},
  tab: {minHeight: 68, paddingTop: 8, paddingHorizontal: SIZE.gutter},
  title: {flex: 1},
});

export default Header;
