import {columnOf, objectOf} from './columns';
import {read, writeStatement} from './connection';

const FLAGS = ['voiceOn', 'autoPlay', 'monitoringOptIn', 'recallOffered'];
const NESTED = ['activeKinds', 'drill'];
const FIELDS = [
  ...FLAGS,
  ...NESTED,
  'theme',
  'speechRate',
  'translationLang',
  'dailyNewLimit',
  'levelFilter',
  'practiceDirection',
  'backedUpAt',
  'contentVersion',
];

export const loadSettings = () =>
  read(db =>
    db.json(
      `SELECT ${objectOf('settings', FIELDS, FLAGS, NESTED)} FROM settings`,
    ),
  );

export const saveSetting = (field, value) =>
  writeStatement(db =>
    db.run(
      `UPDATE settings SET ${columnOf(field)} = ?`,
      NESTED.includes(field) ? JSON.stringify(value) : value,
    ),
  );
