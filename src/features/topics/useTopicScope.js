import {useMemo} from 'react';
import {topicById} from '../../content';
import {topicScope} from '../../domain/scopes';
import {useSettingsStore} from '../../store/settingsStore';

/** A topic's scope at the chosen level. */
const useTopicScope = topicId => {
  const level = useSettingsStore(state => state.levelFilter);
  return useMemo(() => topicScope(topicById(topicId), level), [topicId, level]);
};

export default useTopicScope;
