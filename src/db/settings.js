import {columnOf, objectOf} from './columns';
import {read, write} from './connection';

const FLAGS = ['voiceOn', 'autoPlay', 'monitoringOptIn'];
const FIELDS = [
  ...FLAGS,
  'theme',
  'speechRate',
  'translationLang',
  'dailyNewLimit',
  'levelFilter',
];

export const loadSettings = () =>
  read(db =>
    db.json(`SELECT ${objectOf('settings', FIELDS, FLAGS)} FROM settings`),
  );

export const saveSetting = (field, value) =>
  write(db => db.run(`UPDATE settings SET ${columnOf(field)} = ?`, value));
