import {useEffect, useState} from 'react';
import {loadRemains} from '../../store/recovery';
import Cleared from './Cleared';
import WaysBack from './WaysBack';

const NOTHING = {snapshots: [], holdings: null, isBehind: true};

const Remains = ({problem}) => {
  const [remains, setRemains] = useState(null);
  useEffect(() => {
    loadRemains(problem).then(setRemains, () => setRemains(NOTHING));
  }, [problem]);
  return remains && <WaysBack problem={problem} {...remains} />;
};

const RecoveryScreen = ({problem}) =>
  problem === 'cleared' ? (
    <Cleared />
  ) : (
    <Remains key={problem} problem={problem} />
  );

export default RecoveryScreen;
