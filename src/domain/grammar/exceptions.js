/**
 * What neither the infinitive nor the stored present and participle predict. In a list the usual form comes first.
 *
 * family       its compounds do the same: ottenere follows tenere
 * longStem     the stem that a contracted infinitive has lost; it takes the -ere endings
 * imperfetto   the whole tense, or its `imperfectStem` with the vowel
 * future       stems of the futuro and condizionale
 * subjunctive  stems of the congiuntivo's io, tu, lui and loro
 * imperative   the forms for tu and for voi
 * also         second spellings of the participle and of the present, by person
 */
const EXCEPTIONS = {
  andare: {
    future: ['andr'],
    subjunctive: ['vAd'],
    imperative: {tu: ["vA'", 'vAi']},
  },
  avere: {
    future: ['avr'],
    subjunctive: ['Abbi'],
    imperative: {tu: ['Abbi'], voi: ['abbiAte']},
  },
  bere: {longStem: 'bev', future: ['berr']},
  cadere: {family: true, future: ['cadr']},
  compiere: {
    imperfectStem: 'compI',
    future: ['compir', 'compier'],
    also: {4: 'compiEte'},
  },
  dare: {
    future: ['dar'],
    subjunctive: ['dI'],
    imperative: {tu: ["dA'", 'dAi']},
  },
  dire: {longStem: 'dic', future: ['dir'], imperative: {tu: ["dI'"]}},
  dovere: {
    future: ['dovr'],
    subjunctive: ['dEbb', 'dEv'],
    also: {0: 'dEbbo', 5: 'dEbbono'},
  },
  durre: {family: true, longStem: 'duc', future: ['durr']},
  essere: {
    imperfetto: ['Ero', 'Eri', 'Era', 'eravAmo', 'eravAte', 'Erano'],
    future: ['sar'],
    subjunctive: ['sI'],
    imperative: {tu: ['sIi'], voi: ['siAte']},
  },
  fare: {
    longStem: 'fac',
    future: ['far'],
    subjunctive: ['fAcci'],
    imperative: {tu: ["fA'", 'fAi']},
  },
  godere: {future: ['godr']},
  manere: {family: true, future: ['marr']},
  mentire: {
    also: {0: 'mentIsco', 1: 'mentIsci', 2: 'mentIsce', 5: 'mentIscono'},
    subjunctive: ['mEnt', 'mentIsc'],
  },
  morire: {future: ['morir', 'morr']},
  parere: {future: ['parr']},
  perdere: {also: {participle: 'perduto'}},
  porre: {family: true, longStem: 'pon', future: ['porr']},
  possedere: {
    future: ['possieder', 'posseder'],
    subjunctive: ['possiEd', 'possEgg'],
    also: {0: 'possEggo', 5: 'possEggono'},
  },
  potere: {future: ['potr']},
  prevedere: {future: ['prevedr', 'preveder']},
  riempire: {gerund: 'riempiEndo'},
  rivedere: {future: ['rivedr']},
  sapere: {
    future: ['sapr'],
    subjunctive: ['sAppi'],
    imperative: {tu: ['sAppi'], voi: ['sappiAte']},
  },
  sedere: {
    future: ['sieder', 'seder'],
    subjunctive: ['siEd', 'sEgg'],
    also: {0: 'sEggo', 5: 'sEggono'},
  },
  stare: {
    future: ['star'],
    subjunctive: ['stI'],
    imperative: {tu: ["stA'", 'stAi']},
  },
  tenere: {family: true, future: ['terr']},
  trarre: {family: true, longStem: 'tra', future: ['trarr']},
  valere: {family: true, future: ['varr']},
  vedere: {future: ['vedr'], also: {participle: 'veduto'}},
  venire: {family: true, future: ['verr']},
  vivere: {family: true, future: ['vivr']},
  volere: {future: ['vorr'], also: {2: ['vuOle', 'vuOl']}},
};

const ROOTS = Object.keys(EXCEPTIONS);

/** A verb's exceptions. A compound has those of its root, behind its own prefix. */
export const exceptionsOf = infinitive => {
  if (EXCEPTIONS[infinitive]) {
    return EXCEPTIONS[infinitive];
  }
  const root = ROOTS.find(
    name => EXCEPTIONS[name].family && infinitive.endsWith(name),
  );
  if (!root) {
    return {};
  }
  const prefix = infinitive.slice(0, -root.length);
  const {longStem, future} = EXCEPTIONS[root];
  return {
    longStem: longStem && prefix + longStem,
    future: future.map(stem => prefix + stem),
  };
};

/** Second spellings that are dated, or clipped before another word. They are right when typed, but not taught. */
export const UNTAUGHT =
  /^(compie[rt]|debbo|deva|mentisc|morr|segg|veduto|vuol$)/i;

/** The -ere infinitives stressed on their ending. The rest are stressed on the stem: prEndere. */
export const STRESSED_ERE =
  /(^b|^av|pot|^vol|dov|sap|piac|tac|ved|ten|cad|man|sed|^par|val|^tem|god|suad)ere$/;
