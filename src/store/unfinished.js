// Brings today's saved sessions back, up to date.
import {loadToday} from '../db/overview';
import {loadCardStates, loadOpenSession} from '../db/sessions';
import {DUE_SCOPE, named, scopeById} from '../domain/scopes';
import {caughtUp, heldCards, positionOf, sessionOf} from '../domain/session';

/** `session` less the cards that have moved on without it. The drop is stored with its next answer. */
export const catchUp = async (session, now) => {
  const held = heldCards(session);
  return caughtUp(session, held, await loadCardStates(held, now));
};

/** A scope's unfinished session, or null. */
export const loadUnfinished = async (scope, now) => {
  const saved = await loadOpenSession(scope.id, now);
  if (!saved) {
    return null;
  }
  const {listName, ...stored} = saved;
  const session = await catchUp(
    sessionOf({...stored, scope: named(scope, listName)}),
    now,
  );
  return session.queue.length > 0 ? session : null;
};

/** Today's figures, with the latest session to continue. While cards are due, Review now continues the review. */
export const loadHome = async now => {
  const today = await loadToday(now);
  for (const id of today.openScopeIds) {
    const isOffered = id !== DUE_SCOPE.id || today.counts.due === 0;
    const session = isOffered && (await loadUnfinished(scopeById(id), now));
    if (session) {
      const {scope} = session;
      return {...today, unfinished: {scope, ...positionOf(session)}};
    }
  }
  return today;
};
