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

/** The screen that laterScreens.js exports under its route's name. */
export default later.component((screens, {route}) => screens[route.name]);
