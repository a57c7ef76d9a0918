export {default as RecoveryScreen} from './RecoveryScreen';
