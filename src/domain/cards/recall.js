import {frontOf} from '../words';
import {englishOf, italianOf} from './sides';

/** "bread", for `il pane`. */
export default {
  name: 'recall',
  title: 'Recall',
  allowance: 'recall',
  followsMeaning: 3,
  appliesTo: () => true,
  ask: (word, grammar) => ({
    label: 'In Italian',
    prompt: englishOf(word),
    hint: [word.article ? 'noun, with its article' : word.pos, word.cue]
      .filter(Boolean)
      .join(' · '),
    answer: italianOf(word, grammar),
    spoken: frontOf(word),
    typed: 'word',
  }),
};
