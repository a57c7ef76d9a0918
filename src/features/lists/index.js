export {default as ListEditorScreen} from './ListEditorScreen';
export {default as ListFormScreen} from './ListFormScreen';
export {default as ListsScreen} from './ListsScreen';
export {default as WordFormScreen} from './WordFormScreen';
