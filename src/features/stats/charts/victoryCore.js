// All that victory's Bar and Slice take from victory-core. metro.config.js puts this in its place.
export {Path} from 'victory-core/es/victory-primitives/path';
export * as Helpers from 'victory-core/es/victory-util/helpers';
