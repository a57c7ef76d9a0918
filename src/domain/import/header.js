import {searchKey} from '../text';

// In order of weight: "English word" names a language, not the word column.
const NAMES = Object.entries({
  italian: 'it ita italian italiano italiana italiane italien italienisch',
  language: `en eng english inglese ingles anglais englisch
    es spanish spagnolo espanol fr french francese francais
    de german tedesco deutsch pt portuguese portoghese portugues
    dutch olandese nederlands polish polacco polski romanian rumeno romana
    swedish svedese svenska turkish turco turkce greek greco ελληνικα
    russian russo русский ukrainian ucraino українська arabic arabo
    chinese cinese 中文 japanese giapponese 日本語 korean coreano`,
  translation: `translation translations meaning definition back answer
    traduzione traduzioni significato definizione retro risposta
    traduccion traduction ubersetzung`,
  word: `word words term vocabulary vocab front question
    parola parole termine vocabolo fronte domanda palabra mot wort`,
}).map(([kind, names]) => [kind, new Set(searchKey(names).split(' '))]);

// Alone, these name no column: "verb" is as likely a word's part of speech.
const FILLERS = ['', 'in', 'verb', 'verbo', 'phrase', 'frase'];

const kindOf = cell => {
  const parts = searchKey(cell)
    .split(/[ _\-/().:*#]/)
    .filter(part => !FILLERS.includes(part));
  const isKnown = part => NAMES.some(([, names]) => names.has(part));
  return parts.every(isKnown)
    ? NAMES.find(([, names]) => parts.some(part => names.has(part)))?.[0]
    : undefined;
};

// A header names two different kinds, so `parola,word` and `inglese,English` stay words.
const PAIRS = [
  ['italian', 'translation'],
  ['italian', 'language'],
  ['italian', 'word'],
  ['word', 'translation'],
  ['word', 'language'],
  ['translation', 'language'],
];

/** The two columns that a header names, or null when the cells are no header. */
export const columnsNamedBy = cells => {
  const kinds = cells.map(kindOf);
  const pair = PAIRS.find(both => both.every(kind => kinds.includes(kind)));
  return pair
    ? {
        termColumn: kinds.indexOf(pair[0]),
        translationColumn: kinds.indexOf(pair[1]),
      }
    : null;
};
