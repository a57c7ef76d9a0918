export {checkRows} from './checkRows';
export {ImportError, NO_WORDS} from './ImportError';
export {layoutOf} from './layoutOf';
