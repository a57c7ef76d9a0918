// The learner's own lists and words. Text arrives here already validated.
import {randomUUID} from 'expo-crypto';
import {termKey} from '../domain/text';
import {iso} from './columns';
import {read, write} from './connection';
import {DUE_CARDS, dayParams} from './due';
import {linkTwins} from './twins';

const LIST = `json_object('id', id, 'name', name, 'level', level, 'catalogId', catalog_id,
  'count', (SELECT count(*) FROM word WHERE list_id = word_list.id))`;

export const loadLists = () =>
  read(db =>
    db.json(
      `SELECT json_group_array(${LIST} ORDER BY rowid DESC) FROM word_list`,
    ),
  );

/** How many cards are due, by list id. */
export const loadDueByList = now =>
  read(db =>
    db.json(
      `SELECT json_group_object(list_id, cards) FROM (
         SELECT list_id, count(*) AS cards FROM (${DUE_CARDS}) JOIN word ON id = word_id
         WHERE list_id IS NOT NULL GROUP BY list_id)`,
      dayParams(now),
    ),
  );

export const loadList = id =>
  read(db => db.json(`SELECT ${LIST} FROM word_list WHERE id = ?`, id));

/** The term keys taken in a list, leaving out the word being edited. */
export const loadTermKeys = (listId, exceptWordId = null) =>
  read(
    async db =>
      new Set(
        await db.json(
          'SELECT json_group_array(term_key) FROM word WHERE list_id = ? AND id IS NOT ?',
          listId,
          exceptWordId,
        ),
      ),
  );

const insertWords = async (db, listId, words, source, now) => {
  const rows = words.map(({term, translation}) => [
    randomUUID(),
    term,
    translation,
    termKey(term),
  ]);
  await db.run(
    `INSERT INTO word (id, term, translation, term_key, level, list_id, source, created_at, position)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3,
       (SELECT level FROM word_list WHERE id = ?1), ?1, ?2, ?3,
       key + (SELECT coalesce(max(position), -1) + 1 FROM word WHERE list_id = ?1)
     FROM json_each(?4)`,
    listId,
    source,
    iso(now),
    JSON.stringify(rows),
  );
  await linkTwins(db, 'rowid > (SELECT max(rowid) FROM word) - ?', rows.length);
  await db.run(
    'UPDATE word_list SET updated_at = ? WHERE id = ?',
    iso(now),
    listId,
  );
};

/** Makes a list together with its first words, and resolves to its id. */
export const createList = (
  {name, level, origin, catalogId = null, words = []},
  now,
) =>
  write(async db => {
    const id = randomUUID();
    await db.run(
      'INSERT INTO word_list VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?6)',
      id,
      name,
      level,
      origin,
      catalogId,
      iso(now),
    );
    await insertWords(db, id, words, origin, now);
    return id;
  });

export const addWords = (listId, words, source, now) =>
  write(db => insertWords(db, listId, words, source, now));

export const updateList = (id, {name, level}, now) =>
  write(async db => {
    await db.run(
      'UPDATE word_list SET name = ?, level = ?, updated_at = ? WHERE id = ?',
      name,
      level,
      iso(now),
      id,
    );
    await db.run(
      'UPDATE word SET level = ?1 WHERE list_id = ?2 AND level IS NOT ?1',
      level,
      id,
    );
  });

export const deleteList = id =>
  write(db => db.run('DELETE FROM word_list WHERE id = ?', id));

const touchListOf = (db, wordId, now) =>
  db.run(
    'UPDATE word_list SET updated_at = ? WHERE id = (SELECT list_id FROM word WHERE id = ?)',
    iso(now),
    wordId,
  );

export const updateWord = (id, {term, translation}, now) =>
  write(async db => {
    await touchListOf(db, id, now);
    await db.run(
      'UPDATE word SET term = ?, translation = ?, term_key = ? WHERE id = ? AND list_id IS NOT NULL',
      term,
      translation,
      termKey(term),
      id,
    );
    await linkTwins(db, 'id = ?', id);
  });

// In the order in which they can be put back.
const WORD_ROWS = [
  ['word', 'id'],
  ['progress', 'word_id'],
  ['review_log', 'word_id'],
  ['favorite', 'word_id'],
];

/** Deletes an own word. Resolves to a function that brings it back, with its star and history. */
export const deleteWord = (id, now) =>
  write(async db => {
    const inserts = [];
    for (const [table, key] of WORD_ROWS) {
      const columns = await db.json(
        'SELECT json_group_array(name ORDER BY cid) FROM pragma_table_info(?)',
        table,
      );
      const rows = await db.json(
        `SELECT json_group_array(json_array(${columns})) FROM ${table} WHERE ${key} = ?`,
        id,
      );
      const values = columns.map((_, index) => `value ->> ${index}`);
      inserts.push([
        `INSERT INTO ${table} SELECT ${values} FROM json_each(?)`,
        JSON.stringify(rows),
      ]);
    }
    await touchListOf(db, id, now);
    await db.run('DELETE FROM word WHERE id = ? AND list_id IS NOT NULL', id);
    return () =>
      write(async () => {
        for (const insert of inserts) {
          await db.run(...insert);
        }
      });
  });
