export {default as ActivityChart} from './ActivityChart';
export {default as StatusDonut} from './StatusDonut';
