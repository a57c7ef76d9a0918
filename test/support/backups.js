import fs from 'node:fs';
import path from 'node:path';
import {gunzipSync} from 'node:zlib';
import {File} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {tap} from './app';
import {offerFile} from './picker';
import {disk} from './sqlite';

export const fixturePath = name => path.join(__dirname, '../fixtures', name);

export const readFixture = name => {
  const bytes = fs.readFileSync(fixturePath(name));
  return name.endsWith('.gz') ? gunzipSync(bytes) : bytes;
};

/** The bytes that last went to the share sheet. */
export const sharedBytes = () => new File(shareAsync.mock.lastCall[0]).bytes();

export const saveBackup = async () => {
  await tap('tab-settings', 'backup-save');
  return sharedBytes();
};

export const chooseBackup = async bytes => {
  offerFile('italian.flashcards', bytes);
  await tap('tab-settings', 'backup-restore');
};

/** The schema and every row of the database, in stored order. */
export const everything = () => {
  const schema = disk.all(
    'SELECT type, name, sql FROM sqlite_schema ORDER BY name',
  );
  const rows = schema
    .filter(({type}) => type === 'table')
    .map(({name}) => [name, disk.all(`SELECT * FROM ${name}`)]);
  return JSON.stringify({schema, rows}, null, 1);
};
