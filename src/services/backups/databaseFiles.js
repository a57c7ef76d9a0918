import {File, Paths} from 'expo-file-system';

/** Those of expo-sqlite's files that have one of `names`, as {name, bytes}. */
export const readDatabaseFiles = names =>
  Promise.all(
    names
      .map(name => new File(Paths.document, 'SQLite', name))
      .filter(file => file.exists)
      .map(async file => ({name: file.name, bytes: await file.bytes()})),
  );
