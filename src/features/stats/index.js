export {default as StatsScreen} from './StatsScreen';
export {preloadCharts} from './lazyCharts';
