import {z} from 'zod';
import {LEVELS} from './words';
import {cleanText, termKey} from './text';

const DUPLICATE_TERM = 'Already in this list';

const text = (label, limit) =>
  z
    .string()
    .overwrite(cleanText)
    .min(1, `${label} is empty`)
    .refine(
      value => [...value].length <= limit,
      `${label} is over ${limit} characters`,
    );

/** The rules for a typed or imported word. `takenKeys` holds the term keys already in its list. */
export const wordSchema = takenKeys =>
  z.object({
    term: text('Word', 120).refine(
      term => !takenKeys.has(termKey(term)),
      DUPLICATE_TERM,
    ),
    translation: text('Translation', 120),
  });

export const listSchema = z.object({
  name: text('Name', 60),
  level: z.enum(LEVELS).nullable(),
});
