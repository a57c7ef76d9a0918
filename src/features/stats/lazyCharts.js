import {deferred} from '../../components/deferred';

const charts = deferred(() => import('./charts'));

export const ActivityChart = charts.component('ActivityChart');
export const StatusDonut = charts.component('StatusDonut');
