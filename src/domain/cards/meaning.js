import {frontOf} from '../words';
import {englishOf, italianOf} from './sides';

/** `il pane`, for "bread". A word's status is that of this card. */
export default {
  name: 'meaning',
  title: 'Meaning',
  allowance: 'words',
  newPerSession: 20,
  takesMarks: true,
  appliesTo: () => true,
  ask: (word, grammar) => ({
    prompt: italianOf(word, grammar),
    hint: word.hint,
    answer: englishOf(word),
    spokenFirst: frontOf(word),
    spoken: frontOf(word),
  }),
};
