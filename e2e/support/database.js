// Reaches the app's database in the browser's private file system, from outside the app.
// expo-sqlite keeps a pool of files there. Each starts with a header that names what it holds.
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const Database = require('better-sqlite3');

const HEADER_BYTES = 4096;

const temporaryFile = () =>
  path.join(
    fs.mkdtempSync(path.join(os.tmpdir(), 'flashcards-')),
    'flashcards.db',
  );

const discard = file => fs.rmSync(path.dirname(file), {recursive: true});

/** Leaves the app for a plain file of the same origin. */
const leaveApp = async (page, origin) => {
  const address = `${origin}/metadata.json`;
  if (page.url() !== address) {
    await page.goto(address);
  }
};

/** Closes the app, and waits until its worker has let go. */
const openPool = async (page, origin) => {
  await leaveApp(page, origin);
  return page.evaluateHandle(async () => {
    const root = await navigator.storage.getDirectory();
    const folder = await root.getDirectoryHandle('expo-sqlite');
    const pool = {};
    for await (const handle of folder.values()) {
      for (let tries = 0; tries < 100; tries++) {
        const stream = await handle.createWritable().catch(() => null);
        if (stream) {
          await stream.abort();
          break;
        }
        await new Promise(resolve => setTimeout(resolve, 50));
      }
      const header = await (await handle.getFile()).slice(0, 512).text();
      pool[header.split('\0')[0].slice(1)] = handle;
    }
    return pool;
  });
};

/** Closes the app and copies its database, with any write-ahead log, to a temporary folder. */
const copyDatabaseOut = async (page, origin) => {
  const pool = await openPool(page, origin);
  const copy = temporaryFile();
  for (const suffix of ['', '-wal']) {
    const base64 = await pool.evaluate(
      async (files, [key, skip]) => {
        const file = await files[key]?.getFile();
        const reader = new FileReader();
        reader.readAsDataURL(file?.slice(skip) ?? new Blob());
        await new Promise(resolve => (reader.onload = resolve));
        return reader.result.split(',')[1] ?? '';
      },
      [`flashcards.db${suffix}`, HEADER_BYTES],
    );
    fs.writeFileSync(copy + suffix, base64, 'base64');
  }
  return copy;
};

/** Closes the app, which must have run once, and puts `file` in place of its database. */
const copyDatabaseIn = async (page, origin, file) => {
  const pool = await openPool(page, origin);
  const input = await page.evaluateHandle(() =>
    Object.assign(document.createElement('input'), {type: 'file'}),
  );
  await input.setInputFiles(file);
  await pool.evaluate(
    async (files, [chooser, skip]) => {
      const contents = {
        'flashcards.db': chooser.files[0],
        'flashcards.db-wal': '',
      };
      for (const [name, data] of Object.entries(contents)) {
        const header = await (
          await files[name].getFile()
        )
          .slice(0, skip)
          .arrayBuffer();
        const stream = await files[name].createWritable();
        await stream.write(header);
        await stream.write(data);
        await stream.close();
      }
    },
    [input, HEADER_BYTES],
  );
};

const withFile = (file, job) => {
  const db = new Database(file);
  try {
    return job(db);
  } finally {
    db.close();
  }
};

/** Closes the app and runs `job` on a copy of its database. */
const inspectDatabase = async (page, origin, job) => {
  const file = await copyDatabaseOut(page, origin);
  const result = withFile(file, job);
  discard(file);
  return result;
};

const changeAndCopyIn = async (page, origin, file, job) => {
  withFile(file, job);
  await copyDatabaseIn(page, origin, file);
  discard(file);
};

/** Closes the app and changes its database with `job`. */
const changeDatabase = async (page, origin, job) =>
  changeAndCopyIn(page, origin, await copyDatabaseOut(page, origin), job);

/** Closes the app and reads its pool, for `createPool`. */
const readPool = async (page, origin) => ({
  database: await inspectDatabase(page, origin, db => db.serialize()),
  headers: await page.evaluate(async size => {
    const root = await navigator.storage.getDirectory();
    const folder = await root.getDirectoryHandle('expo-sqlite');
    const headers = [];
    for await (const handle of folder.values()) {
      headers.push(await (await handle.getFile()).slice(0, size).bytes());
    }
    return headers;
  }, HEADER_BYTES),
});

/** Gives a browser in which the app has never run a copy of a pool, changed by `job`. */
const createPool = async (page, origin, {database, headers}, job) => {
  await leaveApp(page, origin);
  await page.evaluate(async contents => {
    const root = await navigator.storage.getDirectory();
    const folder = await root.getDirectoryHandle('expo-sqlite', {create: true});
    for (const [name, header] of contents.entries()) {
      const handle = await folder.getFileHandle(name, {create: true});
      const stream = await handle.createWritable();
      await stream.write(header);
      await stream.close();
    }
  }, headers);
  const file = temporaryFile();
  fs.writeFileSync(file, database);
  await changeAndCopyIn(page, origin, file, job);
};

/** Closes the app and writes `bytes` into a file of its pool. The header has negative offsets. */
const overwrite = async (page, origin, name, offset, bytes) =>
  (await openPool(page, origin)).evaluate(
    async (files, [key, position, data]) => {
      const stream = await files[key].createWritable({keepExistingData: true});
      await stream.write({type: 'write', position, data: new Uint8Array(data)});
      await stream.close();
    },
    [name, HEADER_BYTES + offset, [...bytes]],
  );

const deletePool = async (page, origin) => {
  await openPool(page, origin);
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    await root.removeEntry('expo-sqlite', {recursive: true});
  });
};

module.exports = {
  HEADER_BYTES,
  copyDatabaseOut,
  createPool,
  deletePool,
  readPool,
  overwrite,
  changeDatabase,
  copyDatabaseIn,
  inspectDatabase,
};
