export {default as StatsScreen} from './StatsScreen';
