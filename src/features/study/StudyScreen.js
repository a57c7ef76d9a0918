import {useEffect, useState} from 'react';
import {takePrepared} from '../../components/hooks/useStartStudy';
import EmptyState from '../../components/ui/EmptyState';
import QueryFallback from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import {loadRoutePlan} from '../../store/plans';
import {SessionContext, createSessionStore} from '../../store/sessionStore';
import Session from './Session';

const opened = ({plan, flipped}) =>
  plan.word ? {store: createSessionStore(plan, flipped)} : {isEmpty: true};

/** Opens the session that its route names. Later ones, begun from the summary, replace it in the store. */
const StudyScreen = ({route}) => {
  const [{store, isEmpty, error}, setState] = useState(() => {
    const prepared = takePrepared();
    return prepared ? opened(prepared) : {};
  });
  const isLoading = !store && !isEmpty && !error;

  useEffect(() => {
    if (isLoading) {
      loadRoutePlan(route.params, Date.now())
        .then(plan => opened({plan}))
        .then(setState, failure => setState({error: failure}));
    }
  }, [isLoading, route.params]);
  useEffect(() => store?.getState().watch(), [store]);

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
          message="Go back and choose a topic or a list."
        />
      ) : (
        <QueryFallback error={error} retry={() => setState({})} />
      )}
    </Screen>
  );
};

export default StudyScreen;
