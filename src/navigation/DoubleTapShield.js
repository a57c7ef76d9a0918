import {StyleSheet, View} from 'react-native';
import {create} from 'zustand';

const SHIELD_MS = 300;
const REACH = 16;

// A store draws before the next tap is handled, which React's own state does not promise.
const useSpot = create(() => null);
let lastTouch = null;
let timer;

const noteTouch = ({nativeEvent: {pageX, pageY}}) => {
  lastTouch = {left: pageX - REACH, top: pageY - REACH};
  return false;
};

/** Covers the spot that was last touched, for a moment. */
export const raiseShield = () => {
  useSpot.setState(lastTouch, true);
  clearTimeout(timer);
  timer = setTimeout(() => useSpot.setState(null, true), SHIELD_MS);
};

/** Keeps the second tap of a double tap off the screen that the first one opened. */
const DoubleTapShield = ({children}) => {
  const spot = useSpot();
  return (
    <View style={styles.fill} onStartShouldSetResponderCapture={noteTouch}>
      {children}
      {spot && <View collapsable={false} style={[styles.shield, spot]} />}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  shield: {position: 'absolute', width: 2 * REACH, height: 2 * REACH},
});

export default DoubleTapShield;
