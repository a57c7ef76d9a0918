// The rule for double taps: for a moment after a press, its spot takes no other, whatever
// the first has put there: the same button, a dialog, the screen beneath or the next row.
import {StyleSheet, View} from 'react-native';
import {create} from 'zustand';

const SHIELD_MS = 300;
const REACH = 24;

// A store draws before the next tap is handled, which React's own state does not promise.
const useSpot = create(() => null);
let timer;

/** Whether a press counts, in which case its spot is shielded. Keys and screen readers have no spot. */
export const claimPress = event => {
  const {pageX: x, pageY: y} = event?.nativeEvent ?? {};
  if (!x && !y) {
    return true;
  }
  // A busy phone can deliver the second tap before it has drawn the shield.
  const spot = useSpot.getState();
  if (spot && Math.abs(spot.x - x) < REACH && Math.abs(spot.y - y) < REACH) {
    return false;
  }
  useSpot.setState({x, y}, true);
  clearTimeout(timer);
  timer = setTimeout(() => useSpot.setState(null, true), SHIELD_MS);
  return true;
};

/** Covers the spot. The app and each dialog draw one last, since a dialog is a window of its own. */
const DoubleTapShield = () => {
  const spot = useSpot();
  return (
    spot && (
      <View
        collapsable={false}
        style={[styles.shield, {left: spot.x - REACH, top: spot.y - REACH}]}
      />
    )
  );
};

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    width: 2 * REACH,
    height: 2 * REACH,
    userSelect: 'none',
  },
});

export default DoubleTapShield;
