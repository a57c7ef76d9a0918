import {deferred} from '../components/ui/deferred';

const later = deferred(() => import('./laterScreens'));

/** Starts up the way to the first card now, rather than under the first tap. */
export const warmUpStudy = async () => {
  const screens = await later.preload();
  if (screens) {
    setTimeout(() => screens.Study);
    setTimeout(() => screens.Topics);
  }
};

/** Runs `watchOverData` from when its code has arrived until the returned function is called. */
export const watchOverDataLater = () => {
  const starting = later.whenLoaded.then(screens => screens.watchOverData());
  return () => starting.then(stop => stop());
};

export const Recovery = later.component(screens => screens.Recovery);

export const ReviewReadAhead = later.component(
  screens => screens.ReviewReadAhead,
  () => null,
);

/** The screen that laterScreens.js exports under its route's name. */
export default later.component((screens, {route}) => screens[route.name]);
