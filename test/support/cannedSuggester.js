import {termKey} from '../../src/domain/text';

const ANSWERS = {
  pane: {en: 'bread', es: 'pan', fr: 'pain', de: 'Brot'},
  gatto: {en: 'cat', es: 'gato', fr: 'chat', de: 'Katze'},
  caffè: {en: 'coffee', es: 'café', fr: 'café', de: 'Kaffee'},
};

/** A TranslationSuggester that knows three words and needs no network. */
export const cannedSuggester = {
  isAvailable: true,
  suggest: async ({term, to}) => ANSWERS[termKey(term)]?.[to] ?? null,
};
