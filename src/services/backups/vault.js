// Named bytes, kept apart from the database. Each is written whole or not at all.
import {Directory, File, Paths} from 'expo-file-system';

const folder = () => new Directory(Paths.document, 'snapshots');
const fileOf = name => new File(folder(), name);

export const vaultNames = async () =>
  folder().exists
    ? folder()
        .list()
        .map(file => file.name)
    : [];

/** Resolves to undefined where there is none. */
export const readFromVault = async name =>
  fileOf(name).exists ? fileOf(name).bytes() : undefined;

export const writeToVault = async (name, bytes) => {
  folder().create({idempotent: true});
  const draft = new File(Paths.cache, `unfinished-${name}`);
  try {
    draft.write(bytes);
    await draft.move(fileOf(name), {overwrite: true});
  } catch (error) {
    if (draft.exists) {
      draft.delete();
    }
    throw error;
  }
};

export const removeFromVault = async name => fileOf(name).delete();
