import manifest from './manifest.json';

export const CONTENT_VERSION = manifest.version;

/** The topics in order, without their words. */
export const TOPICS = manifest.topics;

export const topicById = id => TOPICS.find(topic => topic.id === id);

export const loadTopics = async () => (await import('./topics')).default;
