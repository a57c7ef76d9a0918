import {useEffect, useState} from 'react';
import {takePrepared} from '../../components/hooks/useStartStudy';
import EmptyState from '../../components/ui/EmptyState';
import QueryFallback from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import {DRILL_SCOPE, DUE_SCOPE} from '../../domain/scopes';
import {keepForReload, takeKept} from '../../services/reloads';
import {loadRoutePlan, planQueryOf, withWord} from '../../store/plans';
import {peekQuery} from '../../store/queries';
import {SessionContext, createSessionStore} from '../../store/sessionStore';
import {useToastStore} from '../../store/toastStore';
import Session from './Session';

const opened = ({plan, flipped}) =>
  plan.word ? {store: createSessionStore(plan, flipped)} : {isEmpty: true};

const readAhead = ({scopeId, practice}) => ({
  plan:
    scopeId === DUE_SCOPE.id &&
    !practice &&
    peekQuery(planQueryOf(DUE_SCOPE))?.data,
});

const openPlan = ({key, params}, now) => {
  const round = takeKept(key);
  return round ? withWord(round, now) : loadRoutePlan(params, now);
};

/** The database holds no practice round, so a reload takes it along. */
const keepRound = (key, store) =>
  keepForReload(key, () => {
    const {session, rest} = store.getState();
    return session.practice ? {session, rest} : null;
  });

/** Opens the session that its route names. Later ones, begun from the summary, replace it in the store. */
const StudyScreen = ({route}) => {
  const [{store, isEmpty, error}, setState] = useState(() => {
    const prepared = takePrepared() ?? readAhead(route.params);
    return prepared.plan ? opened(prepared) : {};
  });
  const isLoading = !store && !isEmpty && !error;

  useEffect(() => {
    if (isLoading) {
      openPlan(route, Date.now())
        .then(plan => opened({plan}))
        .then(setState, failure => setState({error: failure}));
    }
  }, [isLoading, route]);
  // A toast from the screen before would lie over the ratings, its Undo under the thumb.
  useEffect(() => useToastStore.getState().hide(), []);
  useEffect(() => store?.getState().watch(), [store]);
  useEffect(() => store && keepRound(route.key, store), [route.key, store]);

  if (store) {
    return (
      <SessionContext value={store}>
        <Session />
      </SessionContext>
    );
  }
  return (
    <Screen fixed title={isLoading ? undefined : 'Study'}>
      {isEmpty ? (
        <EmptyState
          icon="checkmark"
          fill="green"
          title="Nothing to study here"
          message={
            route.params.scopeId === DRILL_SCOPE.id
              ? 'No verb that you have met fits. Go back and choose the whole topic.'
              : 'Go back and choose a topic or a list.'
          }
        />
      ) : (
        <QueryFallback error={error} retry={() => setState({})} />
      )}
    </Screen>
  );
};

export default StudyScreen;
