import {createContext, useContext} from 'react';
import {createStore, useStore} from 'zustand';
import {onCommit} from '../db/connection';
import {loadWord} from '../db/progress';
import {canUndo, undone, withStep} from '../domain/session';
import {verdictOf} from '../domain/typing/verdict';
import {tapFor} from '../services/haptics';
import {currentCardOf, modeOf} from './sessionModes';
import {useSettingsStore} from './settingsStore';

// Buttons that have just appeared under a finger wait this long, so a double tap acts once.
const SETTLE_MS = 200;

const UNANSWERED = {flipped: false, typed: '', verdict: null};

const viewOf = plan => ({session: plan.session, card: currentCardOf(plan)});

/** The card of a queue's `entry`, or null where its word is gone. */
const loadCard = async (session, entry) => {
  const word = await loadWord(entry[0], Date.now());
  return word && modeOf(session).cardFor(word, entry, session);
};

const isSameCard = (a, b) => a?.word.id === b?.word.id && a?.kind === b?.kind;

const running = new Set();

/** Whether any Study screen has a card to rate. */
export const isStudying = () => [...running].some(get => get().card);

/** The state of one Study screen, starting from a plan. */
export const createSessionStore = (firstPlan, firstFlipped = false) =>
  createStore((set, get) => {
    let settleTimer;
    let changes = Promise.resolve();
    let isSaving = false;
    let upcoming = {};

    // Answers, undos and refreshes each start from what the one before left.
    const inTurn = job =>
      (changes = changes
        .then(job)
        .catch(failure => set({failure, settled: true})));

    const settleSoon = () => {
      clearTimeout(settleTimer);
      settleTimer = setTimeout(() => {
        set({settled: true});
        readAhead();
      }, SETTLE_MS);
    };

    const show = view => {
      settleSoon();
      set({stopped: false, failure: null, ...view, settled: false});
    };

    // The next card is read while the learner thinks, so that a rating waits for its write alone.
    const readAhead = () => {
      const {session} = get();
      const [current, next] = session.queue;
      if (next && next[0] !== current[0] && next !== upcoming.entry) {
        upcoming = {
          entry: next,
          card: loadCard(session, next).catch(() => null),
        };
      }
    };

    /** The view of a session's current card, passing over any whose word is gone. */
    const loadView = async session => {
      const [entry] = session.queue;
      const {entry: readEntry, card: readCard} = upcoming;
      upcoming = {};
      if (!entry) {
        return {session, card: null};
      }
      const card =
        (entry === readEntry && (await readCard)) ||
        (await loadCard(session, entry));
      return card
        ? {session, card}
        : loadView(withStep(session, {action: 'drop', cards: [entry]}));
    };

    /** Shows the next card only once `save` has put the change on disk. */
    const advance = async save => {
      if (isSaving) {
        return;
      }
      isSaving = true;
      await inTurn(async () => {
        const session = await save(get());
        // The change is on disk now, so the card must go even if the next cannot be read.
        const view = await loadView(session).catch(failure => ({
          session,
          card: null,
          failure,
        }));
        show({...UNANSWERED, rest: null, ...view});
      });
      isSaving = false;
    };

    /** Takes in a change made elsewhere, and stays on the same card if it is still there. */
    const refresh = () =>
      inTurn(async () => {
        const {session, card} = get();
        upcoming = {};
        const view = await loadView(
          await modeOf(session).catchUp(session, Date.now()),
        );
        if (get().session !== session) {
          return;
        }
        if (isSameCard(view.card, card)) {
          // A corrected word can change the verdict.
          const {typed, verdict} = get();
          set({...view, verdict: verdict && verdictOf(typed, view.card)});
        } else {
          show({...UNANSWERED, stopped: get().stopped, ...view});
        }
      });

    return {
      ...viewOf(firstPlan),
      ...UNANSWERED,
      flipped: firstFlipped,
      /** Why this is practice, where the learner asked to study. */
      rest: firstPlan.rest,
      /** Whether the learner typed the last answer that could be typed. */
      isTypist: false,
      settled: false,
      stopped: false,
      failure: null,

      /** Runs the session until the returned function is called. */
      watch: () => {
        settleSoon();
        running.add(get);
        const stopListening = onCommit(
          author => author !== get().session.id && refresh(),
        );
        const stopFollowing = useSettingsStore.subscribe(
          (now, before) =>
            now.practiceDirection !== before.practiceDirection && refresh(),
        );
        return () => {
          clearTimeout(settleTimer);
          running.delete(get);
          stopListening();
          stopFollowing();
        };
      },

      begin: plan => show({...UNANSWERED, rest: plan.rest, ...viewOf(plan)}),

      type: typed => get().flipped || set({typed}),

      flip: () => {
        const {card, flipped, stopped, typed} = get();
        if (card && !flipped && !stopped) {
          const verdict = card.question.typed ? verdictOf(typed, card) : null;
          show({
            flipped: true,
            verdict,
            ...(card.question.typed && {isTypist: verdict !== null}),
          });
        }
      },

      /** Takes a mark, which needs no flip, or a rating. */
      answer: action =>
        advance(({session, card}) => {
          tapFor(action);
          return modeOf(session).answer(session, card, action, Date.now());
        }),

      rate: async rating => {
        const {flipped, card, answer} = get();
        if (flipped && card.ratings.some(each => each.rating === rating)) {
          await answer(rating);
        }
      },

      /** Checks what was typed, and then takes the rating that the verdict points to. */
      submit: () => {
        const {flipped, verdict, flip, rate} = get();
        return flipped ? rate(verdict?.rating) : flip();
      },

      undo: async () => {
        if (canUndo(get().session)) {
          await advance(async ({session: current}) => {
            const {session, answer} = undone(current);
            await modeOf(session).undo(session, answer);
            upcoming = {};
            return session;
          });
        }
      },

      setStopped: stopped => show({...UNANSWERED, stopped}),
    };
  });

export const SessionContext = createContext(null);

/** Reads the store of the Study screen round the caller. */
export const useSession = selector =>
  useStore(useContext(SessionContext), selector);
