import fc from 'fast-check';
import {holds} from '../support/seeded';
import {expectOnly, fileOf, preview, problemsIn, wordsIn} from './support';

const ANIMALS = [
  ['cane', 'dog'],
  ['gatto', 'cat'],
  ['sole', 'sun'],
];

/** A file with a row in this pattern for each animal. */
const fileLike = (pattern, header) =>
  fileOf(
    [
      header ?? '',
      ...ANIMALS.map(([term, translation], index) =>
        pattern
          .replace(/IT/g, term)
          .replace(/EN/g, translation)
          .replace(/NUM/g, index + 1),
      ),
    ].join('\n'),
  );

describe('the columns to start with', () => {
  test.each([
    ['NUM,IT,EN'],
    ['EN,IT'],
    ['NUM.,EN,IT,noun'],
    ['IT,NUM000,EN'],
    ['Nature,IT,EN'],
    ['il,IT,EN'],
    ['IT,m,EN'],
    ['IT\t/IT/\tEN'],
    ['IT,Questo è il mio IT.,EN'],
    ['IT,EN,Questo è il mio IT.'],
    ['EN,Questo è il mio IT.,IT'],
    ['it,en,IT,EN'],
    ['English,EN,Italian,IT'],
  ])('find the words in %j', pattern => expectOnly(fileLike(pattern), ANIMALS));

  test.each([
    ['EN,IT', 'Front,Back'],
    ['EN,IT', 'word,translation'],
    ['EN,IT', 'Italian,English'],
    ['IT,xNUM,EN', 'Italian,French,English'],
    ['xNUM,IT,EN', 'word_id,word,meaning'],
    ['Deck,IT,EN', 'Source,Word,Translation'],
    ['un IT,a EN,IT,EN', 'Italian sentence,English sentence,Italian,English'],
    ['IT,a EN,EN', 'Word,Example translation,Translation'],
    ['Italian,English,IT,EN', 'Source,Target,Text,Translated text'],
  ])('find the words in %j under %j', (pattern, header) =>
    expectOnly(fileLike(pattern, header), ANIMALS),
  );

  test.each([
    ['собака,cane\nкошка,gatto\nсолнце,sole', 'cane', 'собака'],
    [
      'el perro,il cane\nla casa,la casa\nel sol,il sole',
      'il cane',
      'el perro',
    ],
    [
      'sgabello,el taburete\nguscio,la cáscara\nruggine,la herrumbre',
      'sgabello',
      'el taburete',
    ],
    [
      'Where is it?,Dove si trova?\nThank you,Grazie mille',
      'Dove si trova?',
      'Where is it?',
    ],
    [
      'sgabello,stool,Ho un bello sgabello.\nguscio,shell,Il guscio è duro.',
      'sgabello',
      'stool',
    ],
    [
      'Word;ExampleSentence;TranslationWord\nborsa;Ho una borsa.;bag',
      'borsa',
      'bag',
    ],
    [
      'No.,Category,English Word,Translation\n1,Animals,dog,il cane\n2,Animals,cat,il gatto',
      'il cane',
      'dog',
    ],
    [
      'spleen,milza\ngallbladder,cistifellea\nsprain,distorsione\nswelling,gonfiore',
      'milza',
      'spleen',
    ],
    ['francese,French\ntedesco,German', 'francese', 'French'],
    ['Italian,English\nfrancese,French\ntedesco,German', 'francese', 'French'],
    ['uno,1\ndue,2', 'uno', '1'],
    ['ciao,CHOW,hello', 'ciao', 'hello'],
    [
      'grazie,GRAH-tsee-eh,danke\nsì,see,ja\nbuongiorno,bwon-JOR-no,guten Tag',
      'grazie',
      'danke',
    ],
    ['cane,DOG,barks\ngatto,CAT,purrs', 'cane', 'DOG'],
    ['CANE,HUND,bellt\nGATTO,KATZE,schnurrt', 'CANE', 'HUND'],
    ['cane,HUND\ngatto,KATZE', 'cane', 'HUND'],
  ])('of %j give %s, %s', async (text, ...word) => {
    expect((await wordsIn(fileOf(text)))[0]).toEqual(word);
    expect(await problemsIn(fileOf(text))).toEqual([]);
  });

  test.each([
    ['1,cane\n2,gatto', 'Translation is empty'],
    ['1,cane,2024-03-01\n2,gatto,2024-03-02', 'Translation is empty'],
    ['word,translation\n,dog\n,cat', 'Word is empty'],
  ])(
    'put nothing in place of the column that %j lacks',
    async (text, problem) =>
      expect(
        (await problemsIn(fileOf(text))).map(([, reason]) => reason),
      ).toEqual([problem, problem]),
  );

  test('follow the languages that each row of a phrasebook names', async () => {
    const file = fileOf(
      'Italian,English,casa,house\nEnglish,Italian,dog,cane\nItalian,English,sole,sun\nFrench,English,chat,cat',
    );
    expect(await wordsIn(file)).toEqual([
      ['casa', 'house'],
      ['cane', 'dog'],
      ['sole', 'sun'],
    ]);
    expect(await problemsIn(file)).toEqual([
      [4, 'Neither language is Italian'],
    ]);
  });
});

describe('a row with more cells than the others', () => {
  test.each([
    [
      'cane,dog\nprego,please, you are welcome\ngatto,cat',
      'prego',
      'please, you are welcome',
    ],
    ['cane,dog\nprego,please,welcome\ngatto,cat', 'prego', 'please,welcome'],
    [
      'cane, dog\nprego, please, welcome\ngatto, cat',
      'prego',
      'please, welcome',
    ],
    ['cane,dog\nsì, grazie,yes please\ngatto,cat', 'sì, grazie', 'yes please'],
    [
      'cane,dog,A1\nprego,please, welcome,A1\ngatto,cat,A1',
      'prego',
      'please, welcome',
    ],
    [
      'word,translation,note\ncane,dog\nprego,please,polite\ngatto,cat',
      'prego',
      'please',
    ],
  ])('in %j gives %s, %s', async (text, ...word) =>
    expect((await wordsIn(fileOf(text)))[1]).toEqual(word),
  );

  test('is listed when its translation has no clear end', async () =>
    expect(
      await problemsIn(
        fileOf('cane,dog,A1\nprego,please,welcome,A1\ngatto,cat,A1'),
      ),
    ).toEqual([[2, 'More cells than the other rows']]));
});

describe('no row vanishes', () => {
  test.each([
    [
      'Unit 3\n\nword,translation\npane,bread\nword,translation',
      'title header valid header',
    ],
    ['Unit 3\npane,bread\nUnit 4', 'title valid invalid'],
    ['Unit 3,\n,\npane,bread', 'title valid'],
    ['vino,\npane,bread', 'invalid valid'],
    [
      '#html:true\n#deck:Mine\n<img src=a>\t[sound:a.mp3]\npane\tbread',
      'title invalid valid',
    ],
    ['pane,bread\n",",";"', 'valid valid'],
  ])('%j shows as %s', async (text, kinds) => {
    const {rows} = await preview(fileOf(text));
    expect(rows.map(row => row.kind).join(' ')).toBe(kinds);
  });

  test('whatever the rows hold', () => {
    const cell = fc.constantFrom(
      '',
      'word',
      'translation',
      'Italian',
      'English',
      'cane',
      ' dog',
      '7',
      'a"b',
      '<br>',
    );
    const line = fc.array(cell, {maxLength: 4}).map(cells => cells.join());
    return holds(
      fc.asyncProperty(fc.array(line, {maxLength: 14}), async top => {
        const lines = [...top, 'pane,bread', 'vino,wine'];
        const {rows, valid, invalidCount} = await preview(
          fileOf(lines.join('\n')),
        );
        const countOf = kind => rows.filter(row => row.kind === kind).length;
        expect(rows.map(row => row.line)).toEqual(
          lines.flatMap((text, index) =>
            /[^,]/.test(text) ? [index + 1] : [],
          ),
        );
        expect([valid.length, invalidCount]).toEqual([
          countOf('valid'),
          countOf('invalid'),
        ]);
      }),
      100,
    );
  });
});
