import manifest from './manifest.json';

export const CONTENT_VERSION = manifest.version;

/** The topics in order, without their words. */
export const TOPICS = manifest.topics;

export const topicById = id => TOPICS.find(topic => topic.id === id);

const STARTERS = ['greetings', 'verbs', 'food'];

/** Three topics to offer: those studied last, then the first ones for a beginner. */
export const suggestedTopics = recentIds =>
  [...new Set([...recentIds, ...STARTERS])]
    .map(topicById)
    .filter(Boolean)
    .slice(0, STARTERS.length);

export const loadTopics = async () => (await import('./topics')).default;
