// Every screen but Home. On the web these load as one file just after Home has drawn.
export * from '../features/catalog';
export * from '../features/import';
export * from '../features/lists';
export * from '../features/settings';
export * from '../features/stats';
export * from '../features/study';
export * from '../features/topics';
export * from '../features/word-detail';
