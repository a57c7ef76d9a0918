import {deferred} from '../components/ui/deferred';

const later = deferred(() => import('./laterScreens'));

/**
 * Fetches the rest of the app, and runs its upkeep until the returned function is called.
 * The way to the first card starts up now, rather than under the first tap.
 */
export const startLater = () => {
  // Not within the work for Home's first frame.
  setTimeout(later.preload);
  const starting = later.whenLoaded.then(screens => {
    setTimeout(() => screens.Study);
    setTimeout(() => screens.readTotalsAhead());
    return screens.startUpkeep();
  });
  return () => starting.then(stop => stop());
};

export const Recovery = later.component(screens => screens.Recovery);

export const ReviewReadAhead = later.component(
  screens => screens.ReviewReadAhead,
  () => null,
);

/** The screen that laterScreens.js exports under its route's name. */
export default later.component((screens, {route}) => screens[route.name]);
