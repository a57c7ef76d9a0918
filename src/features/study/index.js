export {default as StudyScreen} from './StudyScreen';
export {default as ReviewReadAhead} from './ReviewReadAhead';
