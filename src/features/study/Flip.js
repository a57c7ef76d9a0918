import {useLayoutEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const FLIP_MS = 260;

/**
 * Turns its children over when `flipped` becomes true. `leavingFace` covers them for the first
 * half of the turn. The turn starts and ends flat, so the next card needs no turning back.
 */
const Flip = ({flipped, leavingFace, children}) => {
  const turning = !useReducedMotion() && flipped;
  const turn = useSharedValue(0);
  const [turned, setTurned] = useState(false);

  useLayoutEffect(() => {
    if (turning) {
      turn.value = withTiming(1, {
        duration: FLIP_MS,
        easing: Easing.out(Easing.quad),
      });
      const timer = setTimeout(() => setTurned(true), FLIP_MS / 2);
      return () => {
        clearTimeout(timer);
        turn.value = 0;
        setTurned(false);
      };
    }
  }, [turning, turn]);

  const rotation = useAnimatedStyle(() => ({
    transform: [
      {perspective: 1400},
      {rotateY: `${(turn.value < 0.5 ? turn.value : turn.value - 1) * 180}deg`},
    ],
  }));
  const firstHalf = useAnimatedStyle(() => ({
    opacity: turn.value < 0.5 ? 1 : 0,
  }));

  return (
    <Animated.View style={[styles.card, rotation]}>
      {children}
      {turning && !turned && (
        <Animated.View
          aria-hidden
          style={[StyleSheet.absoluteFill, styles.cover, firstHalf]}>
          {leavingFace}
        </Animated.View>
      )}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  card: {flex: 1},
  cover: {pointerEvents: 'none'},
});

export default Flip;
