export {default as SearchScreen} from './SearchScreen';
export {default as StatusWordsScreen} from './StatusWordsScreen';
