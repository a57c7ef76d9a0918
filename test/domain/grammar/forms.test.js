import fc from 'fast-check';
import decks from '../../../src/content/decks.json';
import pages from '../../../src/content/tenses.json';
import verbs from '../../../src/content/topics/verbs.json';
import {
  TENSES,
  findInExample,
  formsOf,
  inflectionsOf,
  stressIn,
  tablesOf,
} from '../../../src/domain/grammar';
import {holds} from '../../support/seeded';

const verb = term => verbs.words.find(word => word.term === term);
const marked = (text, stress) =>
  [...text]
    .map((letter, at) => (stress.includes(at) ? letter.toUpperCase() : letter))
    .join('');
const adjective = (term, fields) => ({
  pos: 'adjective',
  term,
  feminine: term.endsWith('o') ? term.replace(/o$/, 'a') : undefined,
  ...fields,
});
const noun = (article, term, fields) => ({
  pos: 'noun',
  gender: article === 'la' ? 'f' : 'm',
  article,
  term,
  ...fields,
});

describe('the forms of a verb', () => {
  const anyVerb = fc.constantFrom(...verbs.words);
  const rowsOf = word =>
    TENSES.flatMap(({name}) =>
      tablesOf(word, name).flatMap(table =>
        table.rows.map(row => ({...row, tense: name})),
      ),
    );
  const typedAs = form => [
    form.replace(/\/[ae]/, ''),
    form.replace(/.\/([ae])/, '$1'),
  ];

  test('what is shown is accepted, in either gender, and can be looked up', () =>
    holds(
      fc.property(anyVerb, word => {
        const known = new Set(
          formsOf(word).map(
            ({tense, slot, text}) => `${tense} ${slot} ${text}`,
          ),
        );
        const faulty = rowsOf(word).filter(
          ({tense, slot, form, accepted}) =>
            typedAs(form).some(typed => !accepted.includes(typed)) ||
            accepted.some(text => !known.has(`${tense} ${slot} ${text}`)),
        );
        expect(faulty).toEqual([]);
      }),
    ));

  test('another form is accepted only where it is spelt the same, or is a variant', () =>
    holds(
      fc.property(anyVerb, word => {
        const rows = rowsOf(word);
        const spellingsOf = row =>
          [row, ...row.variants].flatMap(({form}) => typedAs(form));
        const confused = rows.filter(row =>
          rows.some(
            other =>
              (other.tense !== row.tense || other.slot !== row.slot) &&
              typedAs(other.form).some(
                typed =>
                  row.accepted.includes(typed) &&
                  !spellingsOf(row).includes(typed),
              ),
          ),
        );
        expect(confused).toEqual([]);
      }),
      150,
    ));

  test('a mark stands on a vowel with no accent', () =>
    holds(
      fc.property(anyVerb, word => {
        const letters = rowsOf(word).flatMap(({form, stress}) =>
          stress.map(at => form[at]),
        );
        expect(letters.join('')).toMatch(/^[aeiou]*$/);
      }),
    ));

  test('every present is the one that the content stores', () => {
    const differs = word =>
      !word.dative &&
      tablesOf(word, 'presente')[0].rows.some(
        ({form}) => !word.present.includes(form),
      );
    expect(verbs.words.filter(differs).map(word => word.term)).toEqual([]);
  });

  test.each([
    [
      'andare',
      {text: 'andremo', label: 'futuro', tense: 'futuro', slot: 'noi'},
    ],
    ['andare', {text: 'andate', label: 'participle'}],
    [
      'alzarsi',
      {
        text: 'alzo',
        label: 'presente',
        tense: 'presente',
        slot: 'io',
        bare: true,
      },
    ],
    ['alzarsi', {text: 'alzandosi', label: 'gerund'}],
    [
      'piacere',
      {
        text: 'piaci',
        label: 'presente',
        tense: 'presente',
        slot: 'tu',
        bare: true,
      },
    ],
  ])('%s has %j', (term, form) => {
    expect(formsOf(verb(term))).toContainEqual(form);
  });
});

test.each([
  [adjective('grande'), 'grandi'],
  [adjective('vecchio'), 'vecchi, vecchia, vecchie'],
  [adjective('bianco'), 'bianchi, bianca, bianche'],
  [adjective('lungo'), 'lunghi, lunga, lunghe'],
  [adjective('liscio'), 'lisci, liscia, lisce'],
  [adjective('grigio'), 'grigi, grigia, grigie'],
  [adjective('egoista'), 'egoisti, egoiste'],
  [
    adjective('simpatico', {stress: 'simpAtico simpAtica'}),
    'simpAtici, simpAtica, simpAtiche',
  ],
  [
    adjective('europeo', {stress: 'europEo europEa'}),
    'europEi, europEa, europEe',
  ],
  [adjective('greco', {plural: 'greci'}), 'greci, greca, greche'],
  [adjective('rosa', {invariable: true}), ''],
  [noun("l'", 'uomo', {plural: 'gli uomini', stress: 'uOmini'}), 'gli uOmini'],
  [
    noun("l'", 'amico', {plural: 'gli amici', feminine: 'amica'}),
    "gli amici, l'amica, le amiche",
  ],
  [
    noun('il', 'datore di lavoro', {feminine: 'datrice di lavoro'}),
    'la datrice di lavoro, le datrici di lavoro',
  ],
  [{pos: 'preposition', term: 'di', forms: [['+ il', 'del']]}, 'del'],
])('the table of %j is "%s"', (word, line) => {
  expect(
    inflectionsOf(word)
      .map(({form, stress}) => marked(form, stress))
      .join(', '),
  ).toBe(line);
});

test('a noun is known without its articles, which give its agreement', () => {
  expect(formsOf(noun("l'", 'uovo', {plural: 'le uova'}))).toEqual([
    {text: 'uovo', agreement: ['m']},
    {text: 'uova', label: 'plural', agreement: ['f plural']},
  ]);
});

test.each(
  [
    [noun("l'", 'albero', {stress: 'Albero'}), "l'Albero"],
    [noun('la', 'farmacia', {stress: 'farmacIa'}), 'la farmacIa'],
    [noun('il', 'pane'), 'il pane'],
    [verb('prendere'), 'prEndere'],
    [verb('vedere'), 'vedere'],
    [verb('scegliere'), 'scEgliere'],
    [verb('andarsene'), 'andArsene'],
    [verb('mettere in ordine'), 'mEttere in Ordine'],
  ].map(([word, front]) => [front, word]),
)('a front is stressed as %s', (front, word) => {
  const plain = front.toLowerCase();
  expect(marked(plain, stressIn(word, plain))).toBe(front);
});

test.each([
  ['Ieri [siamo andate] al mare.', verb('andare')],
  ['Puoi [aiutarmi]?', verb('aiutare')],
  ['[Dimmi] tutto.', verb('dire')],
  ["Dov'[è] la stazione?", verb('essere')],
  ['Devi [renderti conto] del rischio.', verb('rendersi conto')],
  ['Puoi [aver paura].', verb('avere paura')],
  ["[Dov']è la stazione?", {pos: 'adverb', term: 'dove'}],
  ['Ciao, [come stai]?', {pos: 'phrase', term: 'come stai?'}],
  ['Il panettiere vende il [pane].', noun('il', 'pane')],
  ['Il panettiere dorme.', noun('il', 'pane')],
])('finds the word in "%s"', (bracketed, word) => {
  const it = bracketed.replace(/[[\]]/g, '');
  const start = bracketed.indexOf('[');
  expect(findInExample({...word, example: {it}})).toEqual(
    start < 0 ? null : [start, bracketed.indexOf(']') - 1],
  );
});

describe.each(TENSES)('$name', ({name}) => {
  const deck = decks[name].map(id => verbs.words.find(word => word.id === id));

  test('has a deck led by a model, with no verb twice and none that lacks the tense', () => {
    expect(deck[0].term).toBe('parlare');
    expect(new Set(deck).size).toBe(deck.length);
    expect(deck.filter(word => !tablesOf(word, name).length)).toEqual([]);
    expect(deck).toContain(verb('fare'));
    expect(deck).not.toContain(verb('fare colazione'));
    expect(deck).not.toContain(verb('cantare'));
  });

  test('has a page whose endings are those of the regular verbs', () => {
    const {use, endings, examples} = pages[name];
    expect(use).toMatch(/^[^*]*(\*[^*]+\*[^*]*)+$/);
    expect(examples).toHaveLength(2);
    ['tornare', 'cadere', 'partire'].forEach((essereVerb, column) => {
      const isCompound = endings.rows[0][0] === 'participle';
      const term = isCompound
        ? essereVerb
        : ['parlare', 'vendere', 'dormire'][column];
      const forms = tablesOf(verb(term), name)[0].rows.flatMap(row => [
        row.form,
        ...row.accepted,
      ]);
      const built = endings.rows.map(row =>
        row[column + 1].replace('-', term.slice(0, -3)),
      );
      expect(
        built.filter(text => !forms.some(form => form.endsWith(text))),
      ).toEqual([]);
    });
  });
});
