export {default as ConjugateScreen} from './ConjugateScreen';
export {default as DrillScreen} from './DrillScreen';
export {default as TenseGuideScreen} from './TenseGuideScreen';
