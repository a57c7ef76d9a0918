import {promptFor} from '../../domain/prompts';

/** What the session's current card asks. A missed form is asked again in the same person. */
export const currentPrompt = ({session, card, mode}) =>
  promptFor(
    card,
    mode,
    session.practice
      ? session.practice.firstPick +
          session.words.findIndex(([id]) => id === card.id)
      : 0,
  );
