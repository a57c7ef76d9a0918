import {deferred} from '../../components/ui/deferred';

const charts = deferred(() => import('./charts'));

export const ActivityChart = charts.component(module => module.ActivityChart);
export const StatusDonut = charts.component(module => module.StatusDonut);
export const preloadCharts = charts.preload;
