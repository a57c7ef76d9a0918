// Keeps the browser's history in step with the navigator. React Navigation's own `linking` reads
// no hash, and forgets the screens beneath at a reload.
//
// A trail is the open tab and then the screens stacked on it. Each entry of the history holds its
// `index` and its `trail`, and comes just after the entry of that trail less its last screen.
import {useNavigationContainerRef} from '@react-navigation/native';
import {useEffect, useLayoutEffect, useState} from 'react';
import {openDialogs} from '../store/dialogs';
import {HOME, TABS, addressOf, placeAt} from './addresses';

const {history, location} = window;

const trailOf = ({routes: [{state: tabs}, ...stacked]}) => [
  {name: tabs.routes[tabs.index].name},
  ...stacked.map(({key, name, params}) => ({key, name, params})),
];

// A screen that keeps its key stays mounted.
const stateOf = ([tab, ...stacked]) => ({
  routes: [
    {
      key: 'Tabs',
      name: 'Tabs',
      state: {
        index: TABS.indexOf(tab.name),
        routes: TABS.map(name => ({key: name, name})),
      },
    },
    ...stacked,
  ],
});

/** `trail` less the screens that have `finished`, unless they are among the `open` ones. */
const withoutFinished = (trail, open = []) =>
  trail.filter(
    ({key, params}) => !params?.finished || open.some(each => each.key === key),
  );

const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/** The entry that the app shows. */
let shown;
/** Whether the browser is on its way to an entry that we asked for. */
let isTravelling = false;

const travel = steps => {
  isTravelling = true;
  history.go(steps);
};

const record = (method, index, trail) => {
  const address = addressOf(trail.at(-1));
  const hash = address === '/' ? '' : `#${address}`;
  shown = {index, trail};
  history[method](shown, '', location.pathname + location.search + hash);
};

/** The trail of the entry that the browser is at. */
const currentTrail = () => {
  if (history.state?.trail) {
    return history.state.trail;
  }
  const address = location.hash.slice(1);
  const {name, params} = placeAt(address);
  return TABS.includes(name) ? [{name}] : [HOME, {key: address, name, params}];
};

/** Takes up that entry, and returns its trail. An address from outside becomes the entry `index`. */
const arrive = index => {
  const trail = currentTrail();
  if (history.state?.trail) {
    shown = history.state;
  } else {
    record('replaceState', index, trail.slice(0, 1));
  }
  return trail;
};

/** Moves the browser to `trail`. After a move back it must be called again. */
const follow = trail => {
  while (!isTravelling && !isSame(shown.trail, trail)) {
    const {index, trail: from} = shown;
    const shared = trail.findIndex((place, at) => !isSame(place, from[at]));
    const length = shared < 0 ? trail.length : shared + 1;
    if (from.length > length) {
      travel(length - from.length);
    } else if (from.length === length && length > 1) {
      record('replaceState', index, trail.slice(0, length));
    } else {
      record('pushState', index + 1, trail.slice(0, length));
    }
  }
};

// The navigator shows a second time only after a crash, and then carries on from Home.
const startingState = () =>
  stateOf(shown ? [HOME] : withoutFinished(currentTrail()));

/** Returns props for the NavigationContainer. */
const useBrowserHistory = () => {
  const ref = useNavigationContainerRef();
  const [initialState] = useState(startingState);

  // The address stays as it is until the navigator shows, which it may never do.
  useLayoutEffect(() => {
    arrive(0);
  }, []);

  useEffect(() => {
    /** Whether the app goes to `trail`. An open dialog closes instead, and a form may ask first. */
    const show = trail => {
      if (openDialogs.size > 0) {
        openDialogs.forEach(cancel => cancel());
        return false;
      }
      const before = ref.getState();
      ref.resetRoot(stateOf(withoutFinished(trail, before.routes)));
      return ref.getState() !== before;
    };

    const handleMove = () => {
      const left = shown;
      const wasAsked = isTravelling;
      isTravelling = false;
      const trail = arrive(left.index + 1);
      if (wasAsked || shown.index === left.index || show(trail)) {
        follow(trailOf(ref.getState()));
      } else {
        travel(left.index - shown.index);
      }
    };
    window.addEventListener('popstate', handleMove);
    return () => window.removeEventListener('popstate', handleMove);
  }, [ref]);

  const onStateChange = () => follow(trailOf(ref.getState()));
  return {ref, initialState, onStateChange, onReady: onStateChange};
};

export default useBrowserHistory;
