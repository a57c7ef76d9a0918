import {searchKey} from '../text';

// A line to a language, since `inglese,English` is a word and `Deutsch,Englisch` a header.
// Codes that are Italian words, such as `da` and `no`, are left out.
const LANGUAGES = `italian it ita italiano italiana italiane italien italienisch italiaans włoski italyanca итальянский італійська 意大利语 イタリア語
  english en eng inglese inglesi inglés anglais englisch engels angielski ingilizce английский англійська 英语 英語
  spanish es spa spagnolo español espanhol espagnol spanisch испанский
  french fr fra francese français francés französisch французский
  german de deu ger tedesco deutsch alemán allemand немецкий
  portuguese pt portoghese português
  russian ru rus russo russisch русский
  ukrainian uk ucraino українська
  dutch nl olandese nederlands
  polish pl polacco polski
  czech cs ceco čeština česky
  slovak slovacco slovenčina
  slovenian sloveno slovene slovenščina
  croatian croato hrvatski
  serbian serbo srpski српски
  bulgarian bg bulgaro български
  romanian ro rumeno romeno română
  hungarian hu ungherese magyar
  albanian albanese shqip
  greek greco ελληνικά
  turkish tr turco türkçe
  swedish sv svedese svenska
  norwegian norvegese norsk
  danish danese dansk
  finnish finlandese suomi
  lithuanian lituano lietuvių
  catalan catalano català
  latin latino
  arabic ar arabo العربية
  hebrew ebraico עברית
  persian persiano farsi فارسی
  hindi हिन्दी
  bengali bengalese bangla
  urdu
  chinese zh cinese mandarin 中文
  japanese ja giapponese 日本語
  korean ko coreano 한국어
  vietnamese vietnamita
  thai tailandese
  indonesian indonesiano`;

const ROLES = `translation translations translated meaning meanings definition definitions gloss equivalent back answer target traduzione traduzioni significato definizione retro risposta traducción significado traduction tradução übersetzung bedeutung перевод переклад tłumaczenie 意味 訳 意思 翻译 뜻
  word words term terms vocabulary vocab lemma headword front question source original parola parole termine vocabolo vocaboli fronte domanda palabra palavra mot wort vokabel слово słowo 単語 单词 단어
  sentence sentences phrase phrases expression frase frasi espressione
  aside id nr num number numero rank index frequency freq count category categoria topic theme tema unit lesson lezione chapter capitolo deck tag tags level livello cefr difficulty type tipo pos part speech class gender genere article articolo plural plurale example examples esempio esempi context note notes comment hint pronunciation pronuncia ipa phonetic audio sound image date status
  plain column col colonna field campo side unnamed language lang lingua text testo name nome verb verbs verbo verbi infinitive infinito singular singolare noun nouns sostantivo adjective aggettivo`;

/** Maps each word of a line to the line's first. */
const groupsOf = lines =>
  new Map(
    lines.split('\n').flatMap(line => {
      const names = searchKey(line).split(' ');
      return names.map(name => [name, names[0]]);
    }),
  );

const LANGUAGE_OF = groupsOf(LANGUAGES);
const ROLE_OF = groupsOf(ROLES);
const FILLER = /^(in|of|the|di|[ab]|\d+)$/;
const MAX_NAME_LENGTH = 60;

const partsOf = cell =>
  searchKey(
    cell.slice(0, MAX_NAME_LENGTH).replace(/([a-z])(?=[A-Z\d])/g, '$1 '),
  )
    .split(/[ !-/:-@[-`{-~]/)
    .filter(Boolean);

/** The language that a cell is the name or code of, as in `Italian`, `en-GB` or `Chinese (Simplified)`. */
export const languageIn = (cell = '') =>
  LANGUAGE_OF.get(searchKey(cell).replace(/[-_]\w\w$| \(.*\)$/, ''));

/**
 * What a cell would say as a column's name. `subject` is a language, 'translation' or 'word', in
 * that order of weight: "English word" names a language. `isKnown` means that every part is understood,
 * and two cells that say the same thing share a `sense`.
 */
export const nameIn = (cell = '') => {
  const parts = partsOf(cell);
  const named = parts.filter(part => !FILLER.test(part));
  const senseOf = part => LANGUAGE_OF.get(part) ?? ROLE_OF.get(part);
  const senses = named.map(senseOf);
  const language = named.map(part => LANGUAGE_OF.get(part)).find(Boolean);
  return {
    language,
    subject:
      language ?? ['translation', 'word'].find(role => senses.includes(role)),
    isSentence: senses.includes('sentence'),
    isAside: senses.includes('aside'),
    isKnown: senses.length > 0 && senses.every(Boolean),
    sense: parts
      .map(part => senseOf(part) ?? part)
      .sort()
      .join(),
  };
};
