// What a session or a practice round can be made from.
import {flagOf} from './columns';
import {read} from './connection';
import {ACTIVE_KINDS, DUE_CARDS, INTAKE, dayParams, readyCards} from './due';
import {DETAILS, IN_SCOPE, WORDS_WITH_PROGRESS, scopeParams} from './words';

// More than any session takes.
const UNSEEN_READ = 50;

const LIST_NAME = '(SELECT name FROM word_list WHERE id = $ownerId)';

// A deck is taught in its own order, and other words by level.
const TEACHING_ORDER = "coalesce(w.level, 'none'), w.position";

const unseenCards = ({kind}) => `
  SELECT json_group_array(json_array(id, $kind, revision)) FROM (
    SELECT w.id, coalesce(p.revision, 0) AS revision
    FROM ${kind === 'deck' ? 'json_each($wordIds) deck JOIN word w ON w.id = deck.value' : 'word w'}
      LEFT JOIN progress p ON p.word_id = w.id AND p.kind = $kind
    WHERE ${kind === 'due' ? 'false' : IN_SCOPE[kind]} AND p.due_at IS NULL
    ORDER BY ${kind === 'deck' ? 'deck.key' : TEACHING_ORDER} LIMIT ${UNSEEN_READ})`;

/** The condition that the card `p` belongs to a scope. A deck holds one kind, and any other scope all. */
const holds = ({kind}, p) =>
  ({due: 'true', deck: `${p}.kind = $kind`})[kind] ??
  `${p}.word_id IN (SELECT w.id FROM word w WHERE ${IN_SCOPE[kind]})`;

/**
 * A scope's cards as [wordId, kind, revision]: those `due`, with their dueAt last, the first
 * `unseen` ones in teaching order, and by kind those `ready` to follow their meaning cards.
 */
export const loadCandidates = (scope, now) =>
  read(db =>
    db.json(
      `SELECT json_object(
        'due', (SELECT json_group_array(json_array(word_id, kind, revision, due_at))
          FROM (${DUE_CARDS}) c WHERE ${holds(scope, 'c')}),
        'ready', (${readyCards(scope.kind === 'deck' ? 'false' : holds(scope, 'm'))}),
        'unseen', (${unseenCards(scope)}),
        'nextDueAt', (SELECT due_at FROM progress p INDEXED BY progress_by_due
          WHERE due_at > $now AND +kind IN (${ACTIVE_KINDS}) AND ${holds(scope, 'p')}
          ORDER BY due_at LIMIT 1),
        'intake', (${INTAKE}),
        'listName', ${LIST_NAME},
        'earlierRatings', (SELECT total(reviews) FROM (SELECT reviews FROM daily_activity WHERE reviews > 0 LIMIT 9)))`,
      {...dayParams(now), ...scopeParams(scope), $kind: scope.cardKind},
    ),
  );

/** A scope's words in teaching order, as {id, isMet, isPractised, pos}, and its `listName`. */
export const loadPracticeCandidates = scope =>
  read(async db => {
    const [rows, listName] = await db.json(
      `SELECT json_array(json_group_array(json_array(w.id, ${flagOf('p.due_at IS NOT NULL')},
           ${flagOf('EXISTS (SELECT 1 FROM practised WHERE word_id = w.id AND scope_id = $scopeId)')},
           ${DETAILS} ->> 'pos') ORDER BY ${TEACHING_ORDER}), ${LIST_NAME})
       FROM ${WORDS_WITH_PROGRESS} WHERE ${IN_SCOPE[scope.kind]}`,
      scopeParams(scope),
    );
    const words = rows.map(([id, isMet, isPractised, pos]) => ({
      id,
      isMet,
      isPractised,
      pos,
    }));
    return {words, listName};
  });
