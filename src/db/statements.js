const ignore = () => {};

/** Parameters are given one by one, or as a single object of `$names`. */
const bindings = params =>
  params[0] && typeof params[0] === 'object' ? params[0] : params;

/** The `db` that every job is given, over one of expo-sqlite's databases. */
export const withCachedStatements = sqlite => {
  const statements = new Map();
  const turns = new Map();
  const use = async (sql, job) => {
    if (!statements.has(sql)) {
      statements.set(sql, await sqlite.prepareAsync(sql));
    }
    const statement = statements.get(sql);
    try {
      return await job(statement);
    } catch (error) {
      // SQLite reports a statement's failure once more on its next reset or on finalizing.
      statements.delete(sql);
      await statement.finalizeAsync().catch(ignore);
      throw error;
    }
  };
  // A statement has one cursor, so its users take turns.
  const execute = (sql, job) => {
    const result = Promise.resolve(turns.get(sql)).then(() => use(sql, job));
    turns.set(sql, result.then(ignore, ignore));
    return result;
  };
  const value = (sql, ...params) =>
    execute(sql, async statement => {
      const result = await statement.executeForRawResultAsync(bindings(params));
      const [row] = await result.getAllAsync();
      return row?.[0] ?? null;
    });
  return {
    close: () => sqlite.closeAsync(),
    script: sql => sqlite.execAsync(sql),
    run: (sql, ...params) =>
      execute(sql, statement => statement.executeAsync(bindings(params))),
    value,
    /** Runs a query that selects one JSON value, which crosses to JavaScript far faster than rows. */
    json: async (...query) => JSON.parse(await value(...query)),
  };
};
