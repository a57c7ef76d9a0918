export {checkRows} from './checkRows';
export {ImportError, NO_WORDS, UNREADABLE} from './ImportError';
export {layoutOf} from './layoutOf';
export {LIMITS} from './limits';
