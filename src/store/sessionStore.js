import {create} from 'zustand';
import {loadCurrentCard, saveAnswer, saveUndo} from '../db/sessions';
import {canUndo, withStep, withoutLastStep} from '../domain/session';
import {tapFor} from '../services/haptics';

// Buttons that have just appeared under a finger wait this long, so a double tap acts once.
const SETTLE_MS = 200;

export const useSessionStore = create((set, get) => {
  let settleTimer;
  let saving = null;

  const show = view => {
    clearTimeout(settleTimer);
    settleTimer = setTimeout(() => set({settled: true}), SETTLE_MS);
    set({
      flipped: false,
      stopped: false,
      failed: false,
      ...view,
      settled: false,
    });
  };

  /** Shows the next card only once `save` has put the change on disk. */
  const advance = async save => {
    const {session} = get();
    if (saving === session) {
      return;
    }
    saving = session;
    clearTimeout(settleTimer);
    set({settled: false});
    const next = await save().catch(() => null);
    if (get().session === session) {
      saving = null;
      next ? show(next) : set({failed: true, settled: true});
    }
  };

  return {
    session: null,
    card: null,
    /** Which way a practice round asks: 'forward', 'reverse' or 'forms'. */
    mode: 'forward',
    flipped: false,
    settled: false,
    stopped: false,
    failed: false,

    begin: ({session, card}, flipped = false) => {
      saving = null;
      show({session, card, flipped, mode: 'forward'});
    },

    flip: () => {
      const {card, flipped, stopped} = get();
      if (card && !flipped && !stopped) {
        show({flipped: true});
      }
    },

    /** Takes a mark, which needs no flip, or a rating. */
    answer: action =>
      advance(() => {
        const {session, card} = get();
        tapFor(action);
        return session.practice
          ? loadCurrentCard(withStep(session, {action, wordId: card.id}))
          : saveAnswer(session, card, action, Date.now());
      }),

    rate: async rating => {
      if (get().flipped) {
        await get().answer(rating);
      }
    },

    undo: async () => {
      const {session} = get();
      if (canUndo(session)) {
        await advance(() =>
          session.practice
            ? loadCurrentCard(withoutLastStep(session))
            : saveUndo(session),
        );
      }
    },

    setMode: mode => show({mode}),
    setStopped: stopped => show({stopped}),
  };
});
