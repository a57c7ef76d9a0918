import {Platform, Pressable, StyleSheet} from 'react-native';
import {RADIUS, SIZE, themed} from '../../theme';
import useIsTablet from '../hooks/useIsTablet';
import {LargeType} from '../ui/AppText';

/**
 * The flashcard's panel. It holds buttons of its own, so it is no button itself:
 * keyboards and screen readers use the one under it.
 */
const CardSurface = ({style, ...props}) => {
  const isTablet = useIsTablet();
  return (
    <LargeType value={isTablet}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        // On a phone, a pressable would take the touches that scroll the card's text.
        disabled={!props.onPress && Platform.OS !== 'web'}
        style={[useStyles().card, style]}
        {...props}
      />
    </LargeType>
  );
};

const useStyles = themed(colors =>
  StyleSheet.create({
    card: {
      width: '100%',
      maxWidth: SIZE.card,
      alignSelf: 'center',
      padding: 14,
      borderRadius: RADIUS.card,
      backgroundColor: colors.card,
      boxShadow: `0 8px 20px ${colors.shadow}`,
      outlineWidth: 0,
    },
  }),
);

export default CardSurface;
