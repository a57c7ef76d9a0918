import verbs from '../../../src/content/topics/verbs.json';
import {TENSES, briefPerfectOf, tablesOf} from '../../../src/domain/grammar';

const verb = term => verbs.words.find(word => word.term === term);
const rowsOf = (term, tense) => tablesOf(verb(term), tense)[0]?.rows ?? [];
const rowOf = (term, tense, slot) =>
  rowsOf(term, tense).find(row => row.slot === slot);
const marked = ({form, stress}) =>
  [...form]
    .map((letter, at) => (stress.includes(at) ? letter.toUpperCase() : letter))
    .join('');
const lineOf = (term, tense) => rowsOf(term, tense).map(marked).join(', ');

// A line for each tense, in the order of TENSES. A capital is a marked stress.
const WHOLE_VERBS = {
  parlare: `parlo, parli, parla, parliamo, parlate, pArlano
    ho parlato, hai parlato, ha parlato, abbiamo parlato, avete parlato, hanno parlato
    parlavo, parlavi, parlava, parlavamo, parlavate, parlAvano
    parlerò, parlerAi, parlerà, parleremo, parlerete, parleranno
    parla, parli, parliamo, parlate, non parlare
    sto parlando, stai parlando, sta parlando, stiamo parlando, state parlando, stanno parlando
    parlerEi, parleresti, parlerebbe, parleremmo, parlereste, parlerEbbero
    avevo parlato, avevi parlato, aveva parlato, avevamo parlato, avevate parlato, avEvano parlato
    parli, parli, parli, parliamo, parliate, pArlino`,
  vendere: `vendo, vendi, vende, vendiamo, vendete, vEndono
    ho venduto, hai venduto, ha venduto, abbiamo venduto, avete venduto, hanno venduto
    vendevo, vendevi, vendeva, vendevamo, vendevate, vendEvano
    venderò, venderAi, venderà, venderemo, venderete, venderanno
    vendi, venda, vendiamo, vendete, non vEndere
    sto vendendo, stai vendendo, sta vendendo, stiamo vendendo, state vendendo, stanno vendendo
    venderEi, venderesti, venderebbe, venderemmo, vendereste, venderEbbero
    avevo venduto, avevi venduto, aveva venduto, avevamo venduto, avevate venduto, avEvano venduto
    venda, venda, venda, vendiamo, vendiate, vEndano`,
  partire: `parto, parti, parte, partiamo, partite, pArtono
    sono partito/a, sei partito/a, è partito/a, siamo partiti/e, siete partiti/e, sono partiti/e
    partivo, partivi, partiva, partivamo, partivate, partIvano
    partirò, partirAi, partirà, partiremo, partirete, partiranno
    parti, parta, partiamo, partite, non partire
    sto partendo, stai partendo, sta partendo, stiamo partendo, state partendo, stanno partendo
    partirEi, partiresti, partirebbe, partiremmo, partireste, partirEbbero
    ero partito/a, eri partito/a, era partito/a, eravamo partiti/e, eravate partiti/e, Erano partiti/e
    parta, parta, parta, partiamo, partiate, pArtano`,
  pulire: `pulisco, pulisci, pulisce, puliamo, pulite, pulIscono
    ho pulito, hai pulito, ha pulito, abbiamo pulito, avete pulito, hanno pulito
    pulivo, pulivi, puliva, pulivamo, pulivate, pulIvano
    pulirò, pulirAi, pulirà, puliremo, pulirete, puliranno
    pulisci, pulisca, puliamo, pulite, non pulire
    sto pulendo, stai pulendo, sta pulendo, stiamo pulendo, state pulendo, stanno pulendo
    pulirEi, puliresti, pulirebbe, puliremmo, pulireste, pulirEbbero
    avevo pulito, avevi pulito, aveva pulito, avevamo pulito, avevate pulito, avEvano pulito
    pulisca, pulisca, pulisca, puliamo, puliate, pulIscano`,
  alzarsi: `mi alzo, ti alzi, si alza, ci alziamo, vi alzate, si Alzano
    mi sono alzato/a, ti sei alzato/a, si è alzato/a, ci siamo alzati/e, vi siete alzati/e, si sono alzati/e
    mi alzavo, ti alzavi, si alzava, ci alzavamo, vi alzavate, si alzAvano
    mi alzerò, ti alzerAi, si alzerà, ci alzeremo, vi alzerete, si alzeranno
    Alzati, si alzi, alziAmoci, alzAtevi, non ti alzare
    mi sto alzando, ti stai alzando, si sta alzando, ci stiamo alzando, vi state alzando, si stanno alzando
    mi alzerEi, ti alzeresti, si alzerebbe, ci alzeremmo, vi alzereste, si alzerEbbero
    mi ero alzato/a, ti eri alzato/a, si era alzato/a, ci eravamo alzati/e, vi eravate alzati/e, si Erano alzati/e
    mi alzi, ti alzi, si alzi, ci alziamo, vi alziate, si Alzino`,
  essere: `sono, sei, è, siamo, siete, sono
    sono stato/a, sei stato/a, è stato/a, siamo stati/e, siete stati/e, sono stati/e
    ero, eri, era, eravamo, eravate, Erano
    sarò, sarAi, sarà, saremo, sarete, saranno
    sii, sia, siamo, siate, non Essere
    essendo
    sarEi, saresti, sarebbe, saremmo, sareste, sarEbbero
    ero stato/a, eri stato/a, era stato/a, eravamo stati/e, eravate stati/e, Erano stati/e
    sia, sia, sia, siamo, siate, siano`,
  avere: `ho, hai, ha, abbiamo, avete, hanno
    ho avuto, hai avuto, ha avuto, abbiamo avuto, avete avuto, hanno avuto
    avevo, avevi, aveva, avevamo, avevate, avEvano
    avrò, avrAi, avrà, avremo, avrete, avranno
    abbi, abbia, abbiamo, abbiate, non avere
    sto avendo, stai avendo, sta avendo, stiamo avendo, state avendo, stanno avendo
    avrEi, avresti, avrebbe, avremmo, avreste, avrEbbero
    avevo avuto, avevi avuto, aveva avuto, avevamo avuto, avevate avuto, avEvano avuto
    abbia, abbia, abbia, abbiamo, abbiate, Abbiano`,
  fare: `faccio, fai, fa, facciamo, fate, fanno
    ho fatto, hai fatto, ha fatto, abbiamo fatto, avete fatto, hanno fatto
    facevo, facevi, faceva, facevamo, facevate, facEvano
    farò, farAi, farà, faremo, farete, faranno
    fa', faccia, facciamo, fate, non fare
    sto facendo, stai facendo, sta facendo, stiamo facendo, state facendo, stanno facendo
    farEi, faresti, farebbe, faremmo, fareste, farEbbero
    avevo fatto, avevi fatto, aveva fatto, avevamo fatto, avevate fatto, avEvano fatto
    faccia, faccia, faccia, facciamo, facciate, fAcciano`,
  andarsene: `me ne vado, te ne vai, se ne va, ce ne andiamo, ve ne andate, se ne vanno
    me ne sono andato/a, te ne sei andato/a, se n'è andato/a, ce ne siamo andati/e, ve ne siete andati/e, se ne sono andati/e
    me ne andavo, te ne andavi, se ne andava, ce ne andavamo, ve ne andavate, se ne andAvano
    me ne andrò, te ne andrAi, se ne andrà, ce ne andremo, ve ne andrete, se ne andranno
    vAttene, se ne vada, andiAmocene, andAtevene, non te ne andare
    me ne sto andando, te ne stai andando, se ne sta andando, ce ne stiamo andando, ve ne state andando, se ne stanno andando
    me ne andrEi, te ne andresti, se ne andrebbe, ce ne andremmo, ve ne andreste, se ne andrEbbero
    me n'ero andato/a, te n'eri andato/a, se n'era andato/a, ce n'eravamo andati/e, ve n'eravate andati/e, se n'Erano andati/e
    me ne vada, te ne vada, se ne vada, ce ne andiamo, ve ne andiate, se ne vAdano`,
  andare: `vado, vai, va, andiamo, andate, vanno
    sono andato/a, sei andato/a, è andato/a, siamo andati/e, siete andati/e, sono andati/e
    andavo, andavi, andava, andavamo, andavate, andAvano
    andrò, andrAi, andrà, andremo, andrete, andranno
    va', vada, andiamo, andate, non andare
    sto andando, stai andando, sta andando, stiamo andando, state andando, stanno andando
    andrEi, andresti, andrebbe, andremmo, andreste, andrEbbero
    ero andato/a, eri andato/a, era andato/a, eravamo andati/e, eravate andati/e, Erano andati/e
    vada, vada, vada, andiamo, andiate, vAdano`,
  venire: `vengo, vieni, viene, veniamo, venite, vEngono
    sono venuto/a, sei venuto/a, è venuto/a, siamo venuti/e, siete venuti/e, sono venuti/e
    venivo, venivi, veniva, venivamo, venivate, venIvano
    verrò, verrAi, verrà, verremo, verrete, verranno
    vieni, venga, veniamo, venite, non venire
    sto venendo, stai venendo, sta venendo, stiamo venendo, state venendo, stanno venendo
    verrEi, verresti, verrebbe, verremmo, verreste, verrEbbero
    ero venuto/a, eri venuto/a, era venuto/a, eravamo venuti/e, eravate venuti/e, Erano venuti/e
    venga, venga, venga, veniamo, veniate, vEngano`,
  dire: `dico, dici, dice, diciamo, dite, dIcono
    ho detto, hai detto, ha detto, abbiamo detto, avete detto, hanno detto
    dicevo, dicevi, diceva, dicevamo, dicevate, dicEvano
    dirò, dirAi, dirà, diremo, direte, diranno
    di', dica, diciamo, dite, non dire
    sto dicendo, stai dicendo, sta dicendo, stiamo dicendo, state dicendo, stanno dicendo
    dirEi, diresti, direbbe, diremmo, direste, dirEbbero
    avevo detto, avevi detto, aveva detto, avevamo detto, avevate detto, avEvano detto
    dica, dica, dica, diciamo, diciate, dIcano`,
  potere: `posso, puoi, può, possiamo, potete, pOssono
    ho potuto, hai potuto, ha potuto, abbiamo potuto, avete potuto, hanno potuto
    potevo, potevi, poteva, potevamo, potevate, potEvano
    potrò, potrAi, potrà, potremo, potrete, potranno

    potendo
    potrEi, potresti, potrebbe, potremmo, potreste, potrEbbero
    avevo potuto, avevi potuto, aveva potuto, avevamo potuto, avevate potuto, avEvano potuto
    possa, possa, possa, possiamo, possiate, pOssano`,
  cercare: `cerco, cerchi, cerca, cerchiamo, cercate, cErcano
    ho cercato, hai cercato, ha cercato, abbiamo cercato, avete cercato, hanno cercato
    cercavo, cercavi, cercava, cercavamo, cercavate, cercAvano
    cercherò, cercherAi, cercherà, cercheremo, cercherete, cercheranno
    cerca, cerchi, cerchiamo, cercate, non cercare
    sto cercando, stai cercando, sta cercando, stiamo cercando, state cercando, stanno cercando
    cercherEi, cercheresti, cercherebbe, cercheremmo, cerchereste, cercherEbbero
    avevo cercato, avevi cercato, aveva cercato, avevamo cercato, avevate cercato, avEvano cercato
    cerchi, cerchi, cerchi, cerchiamo, cerchiate, cErchino`,
  mangiare: `mangio, mangi, mangia, mangiamo, mangiate, mAngiano
    ho mangiato, hai mangiato, ha mangiato, abbiamo mangiato, avete mangiato, hanno mangiato
    mangiavo, mangiavi, mangiava, mangiavamo, mangiavate, mangiAvano
    mangerò, mangerAi, mangerà, mangeremo, mangerete, mangeranno
    mangia, mangi, mangiamo, mangiate, non mangiare
    sto mangiando, stai mangiando, sta mangiando, stiamo mangiando, state mangiando, stanno mangiando
    mangerEi, mangeresti, mangerebbe, mangeremmo, mangereste, mangerEbbero
    avevo mangiato, avevi mangiato, aveva mangiato, avevamo mangiato, avevate mangiato, avEvano mangiato
    mangi, mangi, mangi, mangiamo, mangiate, mAngino`,
  piacere: `mi piace, mi piAcciono
    mi è piaciuto/a, mi sono piaciuti/e
    mi piaceva, mi piacEvano
    mi piacerà, mi piaceranno

    mi sta piacendo, mi stanno piacendo
    mi piacerebbe, mi piacerEbbero
    mi era piaciuto/a, mi Erano piaciuti/e
    mi piaccia, mi piAcciano`,
};

test.each(Object.entries(WHOLE_VERBS))('every tense of %s', (term, lines) => {
  expect(TENSES.map(({name}) => lineOf(term, name))).toEqual(
    lines.split('\n').map(line => line.trim()),
  );
});

test.each(
  `pagare congiuntivo: paghi, paghi, paghi, paghiamo, paghiate, pAghino
  studiare futuro: studierò, studierAi, studierà, studieremo, studierete, studieranno
  sciare futuro: scierò, scierAi, scierà, scieremo, scierete, scieranno
  inviare congiuntivo: invIi, invIi, invIi, inviamo, inviate, inviino
  abitare presente: Abito, Abiti, Abita, abitiamo, abitate, Abitano
  abbandonare presente: abbandono, abbandoni, abbandona, abbandoniamo, abbandonate, abbandOnano
  aiutare presente: aiuto, aiuti, aiuta, aiutiamo, aiutate, aiUtano
  stare presente: sto, stai, sta, stiamo, state, stanno
  dare presente: do, dai, dà, diamo, date, danno
  volere presente: voglio, vuoi, vuole, vogliamo, volete, vOgliono
  dovere presente: devo, devi, deve, dobbiamo, dovete, dEvono
  sapere presente: so, sai, sa, sappiamo, sapete, sanno
  voler dire condizionale: vorrebbe dire, vorrEbbero dire
  dare fastidio imperativo: non dare fastidio
  stare futuro: starò, starAi, starà, staremo, starete, staranno
  stare congiuntivo: stia, stia, stia, stiamo, stiate, stiano
  dare congiuntivo: dia, dia, dia, diamo, diate, diano
  bere futuro: berrò, berrAi, berrà, berremo, berrete, berranno
  volere condizionale: vorrEi, vorresti, vorrebbe, vorremmo, vorreste, vorrEbbero
  dovere congiuntivo: debba, debba, debba, dobbiamo, dobbiate, dEbbano
  sapere imperativo: sappi, sappia, sappiamo, sappiate
  uscire congiuntivo: esca, esca, esca, usciamo, usciate, Escano
  rimanere futuro: rimarrò, rimarrAi, rimarrà, rimarremo, rimarrete, rimarranno
  ottenere futuro: otterrò, otterrAi, otterrà, otterremo, otterrete, otterranno
  tradurre imperfetto: traducevo, traducevi, traduceva, traducevamo, traducevate, traducEvano
  proporre futuro: proporrò, proporrAi, proporrà, proporremo, proporrete, proporranno
  farcela trapassato: ce l'avevo fatta, ce l'avevi fatta, ce l'aveva fatta, ce l'avevamo fatta, ce l'avevate fatta, ce l'avEvano fatta
  esserci imperfetto: c'era, c'Erano
  vedersi imperativo: vediAmoci, vedEtevi
  preoccuparsi imperativo: non ti preoccupare
  rendersi conto imperativo: rEnditi conto, si renda conto, rendiAmoci conto, rendEtevi conto
  voler bene futuro: vorrò bene, vorrAi bene, vorrà bene, vorremo bene, vorrete bene, vorranno bene`
    .split('\n')
    .map(line => /^\s*(.+) (\S+): (.+)$/.exec(line).slice(1)),
)('%s in the %s', (term, tense, line) => {
  expect(lineOf(term, tense)).toBe(line);
});

test.each([
  ['potere', 'imperativo'],
  ['piovere', 'imperativo'],
  ['bisognare', 'passato-prossimo'],
  ['stare per', 'gerundio'],
  ["andare d'accordo", 'imperativo'],
])('%s has no %s', (term, tense) => {
  expect(tablesOf(verb(term), tense)).toEqual([]);
});

test.each([
  ['piacere', 'mi è piaciuto/a'],
  ['servire', 'mi è servito/a'],
  ['importare', 'non mi è importato'],
  ['mancare', 'mi è mancato/a'],
  ['dispiacere', 'mi è dispiaciuto'],
  ['interessare', 'mi è interessato/a'],
  ['rompersi', 'si è rotto/a'],
  ['vedersi', 'ci siamo visti/e'],
  ['durare', 'è durato/a'],
  ['valere', 'è valso/a'],
  ['dipendere', 'è dipeso/a'],
  ['salire', 'sono salito/a'],
  ['scendere', 'sono sceso/a'],
  ['piovere', 'ha piovuto'],
  ['cavarsela', 'me la sono cavata'],
  ['rendersi conto', 'mi sono reso/a conto'],
  ['fare male', 'mi ha fatto male'],
  ['valere la pena', 'è valsa la pena'],
  ['voler dire', 'ha voluto dire'],
  ['decollare', 'è decollato/a'],
  ['appartenere', 'è appartenuto/a'],
  ['esistere', 'è esistito/a'],
  ['bisognare', undefined],
])('the meaning card of %s shows %s', (term, form) => {
  expect(briefPerfectOf(verb(term))?.form).toBe(form);
});

test('each of two auxiliaries has its own persons', () => {
  const labelsOf = term =>
    tablesOf(verb(term), 'passato-prossimo').map(({auxiliary, rows}) => [
      auxiliary,
      rows[0].label,
      rows.length,
    ]);
  expect(labelsOf('finire')).toEqual([
    ['avere', 'io', 6],
    ['essere', 'one thing', 2],
  ]);
  expect(labelsOf('servire')).toEqual([
    ['essere', 'a me · one thing', 2],
    ['avere', 'io', 6],
  ]);
});

test.each([
  ['andare', 'passato-prossimo', 'noi', ['siamo andati', 'siamo andate']],
  ['andare', 'imperativo', 'tu', ["va'", 'vai']],
  ['alzarsi', 'imperativo', 'tu-negative', ['non ti alzare', 'non alzarti']],
  ['alzarsi', 'gerundio', 'io', ['mi sto alzando', 'sto alzandomi']],
  ['dovere', 'presente', 'io', ['devo', 'debbo']],
  ['finire', 'passato-prossimo', 'io', ['ho finito']],
  ['finire', 'passato-prossimo', 'lui', ['ha finito', 'è finito', 'è finita']],
  ['piacere', 'presente', 'lui', ['mi piace', 'a me piace']],
  ['esserci', 'imperfetto', 'lui', ["c'era"]],
  ['voler dire', 'presente', 'lui', ['vuol dire', 'vuole dire']],
  [
    'avere paura',
    'imperativo',
    'tu-negative',
    ['non avere paura', 'non aver paura'],
  ],
  [
    'farsi male',
    'imperativo',
    'tu-negative',
    ['non ti fare male', 'non farti male', 'non ti far male'],
  ],
  ['compiere', 'futuro', 'io', ['compirò', 'compierò']],
])('%s, %s, %s accepts %j', (term, tense, slot, accepted) => {
  expect(rowOf(term, tense, slot).accepted).toEqual(accepted);
});

test.each([
  ['andare', 'imperativo', 'tu', ['vai']],
  ['sedersi', 'futuro', 'io', ['mi sederò']],
  ['perdersi', 'passato-prossimo', 'noi', ['ci siamo perduti/e']],
  ['voler dire', 'presente', 'lui', ['vuole dire']],
  ['volere', 'presente', 'lui', []],
  ['dovere', 'presente', 'io', []],
  ['sedersi', 'congiuntivo', 'io', []],
  ['morire', 'futuro', 'io', []],
  ['vedere', 'passato-prossimo', 'io', []],
])('%s, %s, %s also shows %j', (term, tense, slot, variants) => {
  expect(rowOf(term, tense, slot).variants.map(marked)).toEqual(variants);
});

test.each([
  ['andare', 'presente', 'io tu lui loro'],
  ['dire', 'presente', 'io tu lui noi voi loro'],
  ['fare', 'imperativo', 'tu lui noi voi'],
  ['prendere', 'passato-prossimo', 'io tu lui noi voi loro'],
  ['venire', 'congiuntivo', 'io tu lui loro'],
  ['distrarre', 'gerundio', 'io tu lui noi voi loro'],
  ['dire', 'futuro', ''],
  ['andare', 'passato-prossimo', ''],
])('%s is irregular in the %s for "%s"', (term, tense, slots) => {
  const irregular = rowsOf(term, tense).filter(row => row.irregular);
  expect(irregular.map(row => row.slot).join(' ')).toBe(slots);
});

test.each([
  'cercare',
  'mangiare',
  'studiare',
  'inviare',
  'sciare',
  'capire',
  'credere',
  'alzarsi',
])('nothing in %s is irregular', term => {
  const rows = TENSES.flatMap(({name}) => rowsOf(term, name));
  expect(rows.filter(row => row.irregular)).toEqual([]);
});

test.each([
  ['perdere', 'presente', 'loro', 'loro perdono', ['loro']],
  ['capitare', 'presente', 'loro', 'questi capitano', []],
  ['andare', 'passato-prossimo', 'lui', 'lui è andato', ['lui', 'lei']],
  ['andare', 'congiuntivo', 'io', 'che io vada', ['che io', 'io', 'che']],
  ['andare', 'imperativo', 'lui', 'lei, vada!', ['lei']],
])('%s, %s, %s is said "%s"', (term, tense, slot, spoken, subjects) => {
  expect(rowOf(term, tense, slot)).toMatchObject({spoken, subjects});
});
