export {default as OpenApp} from './OpenApp';
export {default as StorageProblem} from './StorageProblem';
export {default as Upgrading} from './Upgrading';
