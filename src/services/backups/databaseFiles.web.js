import {openPool} from '../storageAccess.web';

// Each file of the pool starts with the path that it stands for.
const HEADER_BYTES = 4096;

/** Those of expo-sqlite's files that have one of `names`, as {name, bytes}. */
export const readDatabaseFiles = async names => {
  const files = [];
  for await (const handle of (await openPool()).values()) {
    const file = await handle.getFile();
    const header = await file.slice(0, HEADER_BYTES).text();
    const name = names.find(each => header.startsWith(`/${each}\0`));
    if (name) {
      const bytes = await file.slice(HEADER_BYTES).arrayBuffer();
      files.push({name, bytes: new Uint8Array(bytes)});
    }
  }
  return files;
};
