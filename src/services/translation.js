import {z} from 'zod';
import {TRANSLATE_URL} from '../config/endpoints';

/**
 * @typedef {object} TranslationSuggester
 * @property {boolean} isAvailable False in a build with no backend.
 * @property {(request: {term: string, to: string}) => Promise<string | null>} suggest
 *   Never rejects. Null means that there is no suggestion, whatever the cause.
 */

const TIMEOUT_MS = 8000;

const responseSchema = z.object({suggestion: z.string().trim().min(1)});

const suggest = async ({term, to}) => {
  if (!TRANSLATE_URL) {
    return null;
  }
  const request = new AbortController();
  const timer = setTimeout(() => request.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(TRANSLATE_URL, {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify({term, from: 'it', to}),
      signal: request.signal,
    });
    return response.ok
      ? responseSchema.parse(await response.json()).suggestion
      : null;
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
};

/** @type {TranslationSuggester} */
export const translationSuggester = {
  isAvailable: TRANSLATE_URL !== null,
  suggest,
};
