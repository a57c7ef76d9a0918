// Fields are camelCase in JavaScript and snake_case in SQLite.

export const columnOf = field =>
  field.replace(/[A-Z]/g, capital => `_${capital.toLowerCase()}`);

/** SQL for a condition as JSON's true or false. */
export const flagOf = condition => `json(iif(${condition}, 'true', 'false'))`;

const asJson = column => `json(${column})`;

/** SQL that gathers `fields` of a row into a JSON object. `flags` become true or false, and `nested` hold JSON. */
export const objectOf = (table, fields, flags = [], nested = []) => {
  const pairs = fields.map(field => {
    const convert =
      (flags.includes(field) && flagOf) ||
      (nested.includes(field) && asJson) ||
      String;
    return `'${field}', ${convert(`${table}.${columnOf(field)}`)}`;
  });
  return `json_object(${pairs.join(', ')})`;
};

/** A moment as created_at and updated_at hold it. */
export const iso = now => new Date(now).toISOString();
