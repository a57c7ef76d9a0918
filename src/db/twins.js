// Links own words to the built-in words that they clearly are.
import {loadTopics} from '../content';

let findTwin;

const loadTwinFinder = async () => {
  const [{createTwinFinder}, topics] = await Promise.all([
    import('../domain/twins'),
    loadTopics(),
  ]);
  return (findTwin ??= createTwinFinder(topics.flatMap(topic => topic.words)));
};

/** Renews the twin of each own word that meets `condition`. */
export const linkTwins = async (db, condition = 'true', ...params) => {
  const words = await db.json(
    `SELECT json_group_array(json_array(id, term, translation, twin_id))
     FROM word WHERE list_id IS NOT NULL AND ${condition}`,
    ...params,
  );
  if (words.length > 0) {
    const find = await loadTwinFinder();
    const changes = words.flatMap(([id, term, translation, before]) => {
      const twinId = find({term, translation})?.id ?? null;
      return twinId === before ? [] : [[id, twinId]];
    });
    await db.run(
      'UPDATE word SET twin_id = link.value ->> 1 FROM json_each(?) link WHERE word.id = link.value ->> 0',
      JSON.stringify(changes),
    );
  }
};
