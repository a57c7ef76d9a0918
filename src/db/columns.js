// Fields are camelCase in JavaScript and snake_case in SQLite.

export const columnOf = field =>
  field.replace(/[A-Z]/g, capital => `_${capital.toLowerCase()}`);

/** SQL that gathers `fields` of a row into a JSON object. `flags` become true or false. */
export const objectOf = (table, fields, flags = []) => {
  const pairs = fields.map(field => {
    const column = `${table}.${columnOf(field)}`;
    const value = flags.includes(field)
      ? `json(iif(${column}, 'true', 'false'))`
      : column;
    return `'${field}', ${value}`;
  });
  return `json_object(${pairs.join(', ')})`;
};

/** A moment as created_at and updated_at hold it. */
export const iso = now => new Date(now).toISOString();
