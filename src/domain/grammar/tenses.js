/** The tenses in teaching order. This file imports nothing, so it can be loaded without the grammar. */
export const TENSES = [
  {name: 'presente', title: 'Presente', level: 'A1'},
  {name: 'passato-prossimo', title: 'Passato prossimo', level: 'A2'},
  {name: 'imperfetto', title: 'Imperfetto', level: 'A2'},
  {name: 'futuro', title: 'Futuro', level: 'A2'},
  {name: 'imperativo', title: 'Imperativo', level: 'A2'},
  {name: 'gerundio', title: 'Gerundio', level: 'A2'},
  {name: 'condizionale', title: 'Condizionale', level: 'B1'},
  {name: 'trapassato', title: 'Trapassato', level: 'B1'},
  {name: 'congiuntivo', title: 'Congiuntivo', level: 'B1'},
];
