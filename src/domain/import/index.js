export {checkRows} from './checkRows';
export {ImportError, NO_WORDS, UNREADABLE} from './ImportError';
export {layoutOf, withHeader} from './layoutOf';
export {LIMITS} from './limits';
