export {default as WordDetailScreen} from './WordDetailScreen';
