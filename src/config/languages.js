// The server loads this file with plain Node, so it imports nothing.

/** The languages that "Suggest translation" has a dictionary for. */
export const TRANSLATION_LANGUAGES = {
  en: 'English',
  es: 'Spanish',
  fr: 'French',
  de: 'German',
};
