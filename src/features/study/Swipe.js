import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import AppText from '../../components/ui/AppText';
import {FILLS, RADIUS, RATING_FILLS} from '../../theme';

const RATES_AT = 90;
const FLICK_SECONDS = 0.08;

const Stamp = ({rating, label, drag}) => {
  const fill = FILLS[RATING_FILLS[rating]];
  const direction = rating === 'good' ? 1 : -1;
  const shown = useAnimatedStyle(() => ({
    opacity: Math.max(0, Math.min(1, (drag.value * direction) / RATES_AT)),
  }));
  return (
    <Animated.View
      aria-hidden
      testID={`stamp-${rating}`}
      style={[
        StyleSheet.absoluteFill,
        styles.stamp,
        direction < 0 && styles.trailing,
        {borderColor: fill},
        shown,
      ]}>
      <AppText
        variant="figure"
        tone="onFill"
        style={[styles.label, {backgroundColor: fill}]}>
        {label}
      </AppText>
    </Animated.View>
  );
};

/** Right is Good and left is Again. The rating shows as the card moves. */
const Swipe = ({enabled, ratings, onRate, children}) => {
  const drag = useSharedValue(0);
  const [dragging, setDragging] = useState(false);

  const pan = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('swipe')
        .enabled(enabled)
        .activeOffsetX([-12, 12])
        .failOffsetY([-20, 20])
        .onStart(() => scheduleOnRN(setDragging, true))
        .onUpdate(event => {
          drag.value = event.translationX;
        })
        .onEnd(({translationX, velocityX}, completed) => {
          const direction = Math.sign(translationX);
          const reach = (translationX + velocityX * FLICK_SECONDS) * direction;
          if (completed && reach >= RATES_AT) {
            scheduleOnRN(onRate, direction > 0 ? 'good' : 'again');
          }
          drag.value = withTiming(0, {duration: 140});
          scheduleOnRN(setDragging, false);
        }),
    [drag, enabled, onRate],
  );

  const following = useAnimatedStyle(() => ({
    transform: [{translateX: drag.value}, {rotate: `${drag.value / 30}deg`}],
  }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={[styles.card, following]}>
        {children}
        {dragging &&
          ['good', 'again'].map(rating => (
            <Stamp
              key={rating}
              rating={rating}
              label={ratings.find(each => each.rating === rating).label}
              drag={drag}
            />
          ))}
      </Animated.View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  card: {flex: 1},
  stamp: {
    alignItems: 'flex-start',
    padding: 20,
    borderWidth: 4,
    borderRadius: RADIUS.card,
    pointerEvents: 'none',
  },
  trailing: {alignItems: 'flex-end'},
  label: {
    paddingHorizontal: 18,
    paddingVertical: 4,
    borderRadius: RADIUS.button,
    overflow: 'hidden',
  },
});

export default Swipe;
