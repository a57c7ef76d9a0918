// Every feature but Home. On the web they arrive as one file just after Home has drawn.
// Each starts up, with its libraries, when its function is first called.
export const catalog = () => require('../features/catalog');
export const importing = () => require('../features/import');
export const lists = () => require('../features/lists');
export const settings = () => require('../features/settings');
export const stats = () => require('../features/stats');
export const study = () => require('../features/study');
export const topics = () => require('../features/topics');
export const wordDetail = () => require('../features/word-detail');
