import {Platform, StyleSheet, View, useWindowDimensions} from 'react-native';
import AppText from '../components/ui/AppText';
import Icon from '../components/ui/Icon';
import Tappable from '../components/ui/Tappable';
import {SIZE, themed} from '../theme';

const ICONS = {
  Home: 'home',
  Topics: 'grid',
  Lists: 'albums',
  Stats: 'bar-chart',
  Settings: 'settings',
};

// VoiceOver does not take a "tab" for a control.
const ROLE = Platform.select({ios: 'button', default: 'tab'});

/** The navigator's own bar measures and animates itself, which slows the launch and each change of tab. */
const TabBar = ({state: {routes, index}, navigation, insets}) => {
  const styles = useStyles();
  const isWide = useWindowDimensions().width >= SIZE.card;
  const safeArea = {
    paddingBottom: insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  return (
    <View role="tablist" style={[styles.bar, safeArea]}>
      {routes.map(({name}, at) => {
        const isOpen = at === index;
        const tone = isOpen ? 'link' : 'muted';
        return (
          <Tappable
            key={name}
            rapid
            role={ROLE}
            aria-label={name}
            aria-selected={isOpen}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={name}
            testID={`tab-${name.toLowerCase()}`}
            style={[styles.tab, isWide && styles.wide]}
            onPress={() => navigation.navigate(name)}>
            <Icon name={ICONS[name] + (isOpen ? '' : '-outline')} tone={tone} />
            <AppText variant="tab" tone={tone} allowFontScaling={false}>
              {name}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
};

const useStyles = themed(colors =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: colors.track,
      backgroundColor: colors.card,
    },
    tab: {flex: 1, height: 57, alignItems: 'center', justifyContent: 'center'},
    wide: {flexDirection: 'row', gap: 6},
  }),
);

export default TabBar;
