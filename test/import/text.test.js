import {checkRows, layoutOf, withHeader} from '../../src/domain/import';
import {expectOnly, fileOf, preview, problemsIn, wordsIn} from './support';

const PANE = ['pane', 'bread'];
const BOTH = [PANE, ['vino', 'wine']];

describe('separators and line ends', () => {
  test.each([
    ['semicolons', 'pane;bread\nvino;wine\n'],
    ['pipes', 'pane|bread\nvino|wine\n'],
    ['a BOM', '\ufeffpane,bread\nvino,wine'],
    ['sep=;', '\ufeffsep=;\r\npane;bread\r\nvino;wine'],
    ['CRLF', 'pane,bread\r\nvino,wine\r\n'],
    ['CR', 'pane,bread\rvino,wine\r'],
    ['mixed line ends', 'word,translation\r\npane,bread\rvino,wine\n'],
    ['blank rows', '\n\npane,bread\n \n\nvino,wine\n\n'],
    ['bare separators', ';;\npane;bread;\n;\n"";""\nvino;wine;\n'],
    ['quoted cells', '"pane","bread"\n"vino","wine"'],
    ['padded cells', ' pane , bread \n "vino" , "wine" '],
    ['hyphens', 'pane - bread\nvino - wine'],
    ['dashes', 'pane – bread\nvino – wine'],
    ['equals signs', 'pane = bread\nvino=wine'],
    ['colons', 'pane: bread\nvino: wine'],
    ['arrows', 'pane → bread\nvino → wine'],
    ['invisible marks', '\u200epa\u00adne,bread\n\u2060,\u200e\nvino,wine'],
    ['numbered lines', '1. pane - bread\n2) vino - wine'],
    ['bullets', '• pane = bread\n• vino = wine'],
    [
      'a Markdown table',
      '| Italian | English |\n|:---|---|\n| pane | bread |\n| vino | wine |',
    ],
    ['an empty first column', ',pane,bread\n,vino,wine'],
  ])('reads a file with %s', (_, text) => expectOnly(fileOf(text), BOTH));

  test.each(['a.csv', 'a.tsv', 'a.txt', 'A.CSV'])('reads tabs in %s', name =>
    expectOnly(fileOf('pane\tbread\nvino\twine', name), BOTH),
  );

  test('keeps a list mark that few rows have', () =>
    expectOnly(fileOf('1. persona,first person\npane,bread'), [
      ['1. persona', 'first person'],
      PANE,
    ]));

  test('keeps commas in a file with semicolons', () =>
    expectOnly(fileOf('prego;please, welcome\nciao;hi, bye\n'), [
      ['prego', 'please, welcome'],
      ['ciao', 'hi, bye'],
    ]));

  test('takes the first of two marks that both look like punctuation', () =>
    expectOnly(fileOf('ciao, hello; hi\nprego, please; welcome'), [
      ['ciao', 'hello; hi'],
      ['prego', 'please; welcome'],
    ]));

  test('follows the choice of another separator', async () => {
    const {table, vocabulary} = await preview(fileOf('bello,a;beautiful'));
    const split = table.splitBy(';');
    expect(
      checkRows(split, layoutOf(split, vocabulary), new Set()).valid,
    ).toEqual([{term: 'bello,a', translation: 'beautiful'}]);
  });

  test.each([
    ['casa, house; home', 'house; home'],
    ['casa; house, home', 'house, home'],
    ['casa - house, home', 'house, home'],
    ['casa,house - home', 'house - home'],
    ['casa\thouse,home;hut', 'house,home;hut'],
    ['casa,house, home', 'house, home'],
    ['casa,a <b> c & d; R&D;', 'a <b> c & d; R&D;'],
    ['#html:false\ncasa\ta<br>&amp;', 'a<br>&amp;'],
    ['casa,house; home', 'house; home'],
    ['casa,"house;home"', 'house;home'],
    ['casa, "house, home"', 'house, home'],
    ['casa,"a, ""big"", house"', 'a, "big", house'],
    ['casa,a "big" house', 'a "big" house'],
    ['casa,"house\r\nhome"', 'house home'],
    ['sep=,\ncasa,house;home', 'house;home'],
    ["casa,'=house", "'=house"],
    ['casa,<b>house</b>', '<b>house</b>'],
  ])('reads the translation of %j whole', (text, translation) =>
    expectOnly(fileOf(text), [['casa', translation]]),
  );
});

describe('headers', () => {
  test.each([
    'Word, Translation\npane,bread',
    'Italian,English\npane,bread',
    'parola;traduzione\npane;bread',
    'Italiano,Español\npane,bread',
    'Column1,Column2\npane,bread',
    'Source,Target\npane,bread',
    'Italian,Czech\npane,bread',
    'Italian,Tagalog\npane,bread',
    'Deutsch;Englisch\npane;bread',
    'Italian word,English equivalent\npane,bread',
    'Mot italien,Équivalent anglais\npane,bread',
    'Verbo,Significato\npane,bread',
    'word_it,word_en\npane,bread',
    'Слово,Перевод\npane,bread',
    '0,1\npane,bread',
    'Infinito,Inglese,io\npane,bread,x',
    'Name,Created,English\npane,March 3,bread',
    '単語,品詞,意味\npane,名,bread',
    'Rang,Eintrag,Sinn\n1,pane,bread',
    'singolare,plurale,inglese\npane,pani,bread',
    'Front\tBack\npane\tbread',
    'English,Italian\nbread,pane',
    'translation,word\nbread,pane',
    'English word,Translation (Italian)\nbread,pane',
    'Unit 3\n\nword,translation\npane,bread',
    'word,translation\npane,bread\nword,translation',
  ])('finds one word in %j', text => expectOnly(fileOf(text), [PANE]));

  test('takes the columns that the header names', async () => {
    const {valid, layout} = await preview(
      fileOf(',ITALIAN,ENGLISH\n0,casa,home'),
    );
    expect(valid).toEqual([{term: 'casa', translation: 'home'}]);
    expect(layout).toMatchObject({
      columns: [
        {index: 0, label: 'Column 1'},
        {index: 1, label: 'ITALIAN'},
        {index: 2, label: 'ENGLISH'},
      ],
      termColumn: 1,
      translationColumn: 2,
    });
  });

  test.each([
    ['parola', 'word'],
    ['italiano', 'Italian'],
    ['inglese', 'English'],
    ['traduzione', 'translation'],
    ['tedesco', 'German'],
    ['italiano', 'italienisch'],
    ['numero', 'number'],
    ['colonna 1', 'column 1'],
    ['di', 'de'],
    ['schiena', 'back'],
    ['cucina italiana', 'Italian cooking'],
  ])('keeps %s,%s as a word', (...word) =>
    expectOnly(fileOf(word.join()), [word]),
  );

  test.each([
    'rispondere,answer,verb\npane,bread,noun',
    'vino,wine,Italian,English\npane,bread,Italian,English',
  ])('takes no header from the extra columns of %j', async text => {
    expect((await wordsIn(fileOf(text)))[1]).toEqual(PANE);
  });

  test('the switch makes a header a word, and a word a header', async () => {
    const termsWith = async (text, hasHeader) => {
      const {table, layout} = await preview(fileOf(text));
      const {valid} = checkRows(
        table,
        withHeader(table, layout, hasHeader),
        new Set(),
      );
      return valid.map(word => word.term);
    };
    expect(await termsWith('English,Italian\nbread,pane', false)).toEqual([
      'Italian',
      'pane',
    ]);
    expect(await termsWith('Unit 3\nmine,yours\npane,bread', true)).toEqual([
      'pane',
    ]);
  });

  test.each(['vino,wine', 'Name:,Class:'])(
    'lists %j above the header',
    async above => {
      const file = fileOf(`${above}\nword,translation\npane,bread`);
      expect(await problemsIn(file)).toEqual([[1, 'Above the header']]);
    },
  );
});

describe('columns', () => {
  test('ignores extra columns and counts those that hold anything', async () => {
    const file = fileOf('pane,bread,m,,A1,\nvino,wine');
    expect(await wordsIn(file)).toEqual(BOTH);
    expect((await preview(file)).ignoredColumns).toBe(2);
  });

  test('follows the choice of other columns', async () => {
    const {table, layout} = await preview(fileOf('1,bread,pane'));
    const chosen = {...layout, termColumn: 2, translationColumn: 1};
    expect(checkRows(table, chosen, new Set()).valid).toEqual([
      {term: 'pane', translation: 'bread'},
    ]);
  });
});

describe('invalid rows', () => {
  test('lists each with its line and reason', async () => {
    const file = fileOf(
      [
        'word,translation',
        'caffè,"black\ncoffee"',
        '',
        'vino,',
        ',water',
        `${'a'.repeat(121)},long`,
        `lungo,${'a'.repeat(5000)}`,
        'CAFFE\u0300,espresso',
        'vino,wine',
        `enorme,${'a'.repeat(30000)}`,
      ].join('\n'),
    );
    expect(await problemsIn(file)).toEqual([
      [5, 'Translation is empty'],
      [6, 'Word is empty'],
      [7, 'Word is over 120 characters'],
      [8, 'Translation is over 120 characters'],
      [9, 'Already in this list'],
      [11, 'Row is too long'],
    ]);
    expect((await preview(file)).invalidCount).toBe(6);
  });

  test.each(['\u200e', '\u2060', '\u200d \u200f'])(
    '%j is an empty cell',
    async cell =>
      expect(
        await problemsIn(fileOf(`${cell},water\nvino,${cell}\npane,bread`)),
      ).toEqual([
        [1, 'Word is empty'],
        [2, 'Translation is empty'],
      ]),
  );

  test('checks against the target list and leaves its keys alone', async () => {
    const takenKeys = new Set(["l'acqua", 'e']);
    const file = fileOf('L’acqua,water\nè,is');
    expect(await problemsIn(file, takenKeys)).toEqual([
      [1, 'Already in this list'],
    ]);
    expect(takenKeys.size).toBe(2);
  });

  test.each([
    ['pane,bread\n"sale,salt\nvino,wine\n', [2]],
    ['sale,"salt\npane,bread\n"vino","wine"', [1]],
    ['sale,"salt\npane,bread\nolio,"oil\nvino,wine', [1, 3]],
    ['"sale;"salt"\n"pane";"bread"\n"vino";"wine"', [1]],
    ['pane,bread\nvino,wine\nsale,"salt', [3]],
  ])('an unclosed quote spoils only its row in %j', async (text, lines) => {
    expect(await wordsIn(fileOf(text))).toEqual(BOTH);
    expect(await problemsIn(fileOf(text))).toEqual(
      lines.map(line => [line, 'Unclosed or stray quote']),
    );
  });
});

describe('Anki exports', () => {
  const ankiFile = (...lines) => fileOf(lines.join('\n'), 'deck.txt');

  test('skips the leading lines', () =>
    expectOnly(
      ankiFile('#separator:tab', '#html:false', 'pane\tbread', 'vino\twine'),
      BOTH,
    ));

  test.each([
    ['Comma', ','],
    ['colon', ':'],
    ['Space', ' '],
    ['|', '|'],
  ])('uses the separator %s', (name, delimiter) =>
    expectOnly(ankiFile(`#separator:${name}`, `"casa"${delimiter}house;home`), [
      ['casa', 'house;home'],
    ]),
  );

  test('starts at the fields, past the columns about the note', async () => {
    const file = ankiFile(
      '#separator:tab',
      '#guid column:1',
      '#notetype column:2',
      '#deck column:3',
      '#tags column:6',
      '"x#9;Q"\tBasic\tItalian\tpane\tbread\tfood',
    );
    await expectOnly(file, [PANE]);
    expect(
      (await preview(file)).layout.columns.map(({label}) => label),
    ).toEqual(['Anki ID', 'Note type', 'Deck', 'Column 4', 'Column 5', 'Tags']);
  });

  test('takes no header from the names of a deck and a note type', () =>
    expectOnly(
      ankiFile(
        '#notetype column:1',
        '#deck column:2',
        'Vocab\tItalian\tpane\tbread',
      ),
      [PANE],
    ));

  test.each(['\t', ',', ';'])(
    'reads HTML with no # lines, parted by %j',
    separator => {
      const lines = [
        'cane\tdog<br>hound&nbsp;[sound:a.mp3]',
        'strada\tStra&szlig;e&hellip;',
      ];
      return expectOnly(
        ankiFile(...lines.map(line => line.replace('\t', separator))),
        [
          ['cane', 'dog hound'],
          ['strada', 'Straße…'],
        ],
      );
    },
  );

  test('follows #columns', () =>
    expectOnly(ankiFile('#columns:English\tItalian', 'bread\tpane'), [PANE]));

  test('reads HTML fields as the text that they show', () =>
    expectOnly(
      ankiFile(
        '#html:true',
        '<b>c</b>aff&egrave;&nbsp;[sound:a.mp3]\t"<div class=""a"">coffee</div>it&#x27;s<br>&lt;hot&gt;"',
      ),
      [['caffè', "coffee it's <hot>"]],
    ));
});
