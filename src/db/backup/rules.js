// What the app can work with, beyond the schema's own constraints. A backup is checked against
// these as it is made, and again once it is restored and migrated.
import {z} from 'zod';
import {TRANSLATION_LANGUAGES} from '../../config/languages';
import {KINDS} from '../../domain/cards';
import {TENSES} from '../../domain/grammar/tenses';
import {RATINGS} from '../../domain/scheduler';
import {sessionOf} from '../../domain/session';

const STATUSES = ['new', 'learning', 'mastered'];

const oneOf = values => column =>
  values.map(value => `${column} = '${value}'`).join(' OR ');
const between = (least, most) => column =>
  `${column} BETWEEN ${least} AND ${most}`;
const ofLength = (least, most) => column =>
  between(least, most)(`length(${column})`);

const count = between(0, 2 ** 31);
const moment = between(-1e14, 1e14);

// By a column's name, whatever its table.
const COLUMN_RULES = {
  name: ofLength(1, 60),
  term: ofLength(1, 120),
  translation: ofLength(1, 120),
  kind: oneOf(Object.keys(KINDS)),
  prev_status: oneOf(STATUSES),
  new_status: oneOf(STATUSES),
  local_date: column => `${column} IS date(${column})`,
  ease: between(1, 1000),
  interval_days: between(0, 36500),
  reps: count,
  lapses: count,
  review_count: count,
  revision: count,
  position: count,
  reviews: count,
  new_cards: count,
  due_at: moment,
  last_reviewed_at: moment,
  reviewed_at: moment,
  studied_at: moment,
  backed_up_at: moment,
  translation_lang: oneOf(Object.keys(TRANSLATION_LANGUAGES)),
  practice_direction: oneOf(['forward', 'reverse', 'forms']),
};

// SQLite itself makes text of any JSON value that goes into a text column.
const faultsOf = ({name, type, isKey}) =>
  [
    isKey && `${name} IS NULL`,
    type !== 'text' && `${name} IS NOT NULL AND typeof(${name}) <> '${type}'`,
    COLUMN_RULES[name] && `NOT (${COLUMN_RULES[name](name)})`,
  ].filter(Boolean);

/** SQL that is true of a row of `table` that breaks a rule. */
export const isFaulty = ({columns, links}) =>
  [
    ...columns.flatMap(faultsOf),
    ...links.map(
      ([column, parent, key]) =>
        `${column} IS NOT NULL AND ${column} NOT IN (SELECT ${key} FROM ${parent})`,
    ),
  ].join(' OR ');

const kind = z.enum(Object.keys(KINDS));
const tally = z.int().nonnegative();
const cards = z.array(z.tuple([z.string(), kind], tally));

const schedule = z.object({
  status: z.enum(STATUSES),
  ease: z.number().min(1),
  intervalDays: tally,
  reps: tally,
  lapses: tally,
  dueAt: z.int().nullable(),
  lastReviewedAt: z.int().nullable(),
  manualStatus: z.boolean(),
  reviewCount: tally,
  revision: tally,
  missedSlot: z.string().nullish(),
});

const step = z.union([
  z.object({
    action: z.enum([...RATINGS, 'markMastered', 'markLearning']),
    wordId: z.string(),
    kind,
    slot: z.string().nullish(),
    before: schedule,
    after: schedule,
    logId: z.string().nullable(),
    cards: z.never().optional(),
  }),
  z.object({action: z.enum(['add', 'drop']), cards}),
]);

const replays = session => {
  try {
    return sessionOf(session).queue.every(Boolean);
  } catch {
    return false;
  }
};

const NESTED = z.object({
  settings: z.tuple([
    z.object({
      activeKinds: z.array(kind),
      drill: z.object({
        tenses: z.array(z.enum(TENSES.map(tense => tense.name))),
        irregularOnly: z.boolean(),
        metOnly: z.boolean(),
      }),
    }),
  ]),
  sessions: z.array(z.object({cards, steps: z.array(step)}).refine(replays)),
});

const SELECT_NESTED = `SELECT json_object(
  'settings', (SELECT json_group_array(json_object('activeKinds', json(active_kinds), 'drill', json(drill))) FROM settings),
  'sessions', (SELECT json_group_array(json_object('cards', json(cards), 'steps',
    (SELECT json_group_array(json(step) ORDER BY id) FROM session_step WHERE session_id = s.id))) FROM session s))`;

/** Throws in SQLite's own words for damage. */
export const faultIn = what =>
  new Error(`malformed database values in ${what}`);

/** Checks the columns that hold JSON. */
export const checkNested = async db => {
  if (!NESTED.safeParse(await db.json(SELECT_NESTED)).success) {
    throw faultIn('settings or sessions');
  }
};
