// What a backup holds follows from the schema, so a new table or column is in it by itself.

// These come with the app's own words.
const LEFT_OUT = ['word.details', 'word.twin_id'];

const SELECT_TABLES = `
  SELECT json_group_array(json_object(
    'name', s.name,
    'columns', (SELECT json_group_array(json_object('name', name, 'type', lower(type), 'isKey', pk > 0) ORDER BY cid)
      FROM pragma_table_info(s.name)),
    'order', iif(t.wr, (SELECT json_group_array(name ORDER BY pk) FROM pragma_table_info(s.name) WHERE pk > 0), json_array('rowid')),
    'links', (SELECT json_group_array(json_array("from", "table", "to")) FROM pragma_foreign_key_list(s.name))
  ) ORDER BY s.rowid)
  FROM sqlite_schema s JOIN pragma_table_list t ON t.name = s.name AND t.schema = 'main'
  WHERE s.type = 'table' AND s.name NOT LIKE 'sqlite%'`;

/**
 * The tables in the order of their making, which puts parents first. Each has its `columns`, the
 * key that gives its `order`, and its foreign keys as `links`: [column, table, its column].
 */
export const selectTables = async db =>
  (await db.json(SELECT_TABLES)).map(table => ({
    ...table,
    columns: table.columns.filter(
      column => !LEFT_OUT.includes(`${table.name}.${column.name}`),
    ),
  }));

/** How much the learner has made. This reads a database of any format. */
export const selectHoldings = db =>
  db.json(`SELECT json_object(
    'words', (SELECT count(DISTINCT word_id) FROM progress WHERE due_at IS NOT NULL),
    'reviews', (SELECT total(reviews) FROM daily_activity),
    'lists', (SELECT count(*) FROM word_list))`);

export const selectIsEmpty = db =>
  db.json(`SELECT NOT EXISTS (SELECT 1 FROM progress UNION ALL SELECT 1 FROM review_log
    UNION ALL SELECT 1 FROM word_list UNION ALL SELECT 1 FROM favorite)`);
