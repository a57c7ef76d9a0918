import dayjs from 'dayjs';
import {DAY, formatDate, localDate} from './days';
import {countOf} from './text';

const MEGABYTE = 1024 * 1024;

export const MAX_BACKUP_BYTES = 200 * MEGABYTE;

const REFUSALS = {
  tooLarge: `This file is over ${MAX_BACKUP_BYTES / MEGABYTE} MB, which is the limit for a backup.`,
  foreign:
    'This file is not a backup from this app. To add words from a spreadsheet, use Import in Lists.',
  cutShort: 'This backup is cut short. Copy or download it again.',
  damaged: 'This backup is damaged. Try another one.',
  newer: 'This backup was made by a newer version of the app. Update it first.',
};

/** A backup that cannot be restored. Its message gives the cause. */
export class RefusedBackup extends Error {
  constructor(cause) {
    super(REFUSALS[cause]);
  }
}

export const backupName = now => `italian-${localDate(now)}.flashcards`;

export const formatMoment = moment =>
  `${formatDate(moment)}, ${dayjs(moment).format('HH:mm')}`;

/** "120 words studied, 1,400 reviews and 2 lists". */
export const describeHoldings = ({words, reviews, lists}) =>
  `${countOf(words, 'word')} studied, ${countOf(reviews, 'review')} and ${countOf(lists, 'list')}`;

/** Why a snapshot was taken. */
export const OCCASIONS = {
  daily: 'Daily snapshot',
  restore: 'Before a restore',
  reset: 'Before a reset',
  rescue: 'When site data was cleared',
};

const DAILY_KEPT = 3;
const OTHERS_KEPT = 2;

const isDaily = snapshot => snapshot.occasion === 'daily';

/** Those of `snapshots`, the latest first, that are no longer kept. */
export const surplusOf = (snapshots, isShortOfRoom) => [
  ...snapshots.filter(isDaily).slice(isShortOfRoom ? 1 : DAILY_KEPT),
  ...snapshots.filter(each => !isDaily(each)).slice(OTHERS_KEPT),
];

/** One a day, and none of data that a daily snapshot holds already. */
export const isSnapshotDue = (snapshots, saves, now) => {
  const latest = snapshots.find(isDaily);
  return (
    !latest ||
    (latest.saves !== saves && localDate(latest.madeAt) !== localDate(now))
  );
};

const WORDS_WORTH_A_BACKUP = 20;
const RECENT_DAYS = 30;

export const isBackupDue = ({learning, mastered}, backedUpAt, now) =>
  learning + mastered >= WORDS_WORTH_A_BACKUP &&
  now - (backedUpAt ?? 0) > RECENT_DAYS * DAY;
