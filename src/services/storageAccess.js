// A phone runs one copy of the app, and keeps its files until it is uninstalled.

export const keepStorage = () => {};

export const workerFailure = () => new Promise(() => {});

export const isHeldByAnotherTab = async () => false;

export const mendStorage = async () => {};

export const isStorageCleared = async () => false;

export const isStorageKept = async () => true;

export {reloadAppAsync as restartAtHome} from 'expo';
