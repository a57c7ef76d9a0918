import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {TOPICS} from '../../content';
import {topicScope} from '../../domain/scopes';
import {planQueryOf} from '../../store/plans';
import {runQuery} from '../../store/queries';

/**
 * Plans each topic while the learner chooses, so that a tap has only to draw.
 * It starts when there are `totals`, and anew when they change.
 */
const usePlansAhead = (level, totals) =>
  useFocusEffect(
    useCallback(() => {
      const waiting = totals ? [...TOPICS] : [];
      const readAll = async () => {
        while (waiting.length > 0) {
          await runQuery(planQueryOf(topicScope(waiting.shift(), level)));
        }
      };
      readAll();
      return () => waiting.splice(0);
    }, [level, totals]),
  );

export default usePlansAhead;
