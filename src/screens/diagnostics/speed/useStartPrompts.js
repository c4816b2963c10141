import {useEffect, useRef, useState} from 'react';
import {useStore} from 'react-redux';

import {getLocalDate} from '../../../core/diagnostics/speedHistory';
import {didResolve} from '../../../core/didResolve';
import {useAction} from '../../../hooks/useAction';
import {useServices} from '../../../hooks/useServices';
import {
  loadSpeedHistory,
  saveAdReward,
  selectRemainingTestCount,
  selectSpeedHistory,
} from '../../../store/speedSlice';

function isLimitReached(state) {
  return (
    selectRemainingTestCount(state, getLocalDate()) === 0 &&
    !selectSpeedHistory(state).hasUnusedReward
  );
}

/**
 * Runs the steps between a tap on Start and `task.start()`: the daily limit, the
 * rewarded ad and the question about mobile data. `prompt` is `limit`, `cellular`
 * or `null`, and `adOutcome` is that of the last ad since Start.
 */
export function useStartPrompts(task) {
  const {ads, connection} = useServices();
  const {dispatch, getState} = useStore();
  const [prompt, setPrompt] = useState(null);
  const [adOutcome, setAdOutcome] = useState(null);
  // An ad earns its test even if the reward cannot be stored.
  const hasUnsavedRewardRef = useRef(false);

  useEffect(() => {
    if (task.result) {
      hasUnsavedRewardRef.current = false;
    }
  }, [task.result]);

  function startUnlessCellular(connectionType) {
    if (connectionType === 'cellular') {
      setPrompt('cellular');
    } else {
      task.start();
    }
  }

  const startRequest = useAction(async () => {
    setAdOutcome(null);
    await dispatch(loadSpeedHistory());
    const {type} = await connection.getState();
    const needsAd = isLimitReached(getState()) && !hasUnsavedRewardRef.current;
    // Offline, the test fails at once, so an ad would earn nothing.
    if (needsAd && type !== 'none') {
      setPrompt('limit');
    } else {
      startUnlessCellular(type);
    }
  });

  const adRequest = useAction(async () => {
    const outcome = await ads.showRewardedAd();
    setAdOutcome(outcome);
    if (outcome === 'completed') {
      const isSaved = await didResolve(dispatch(saveAdReward()));
      hasUnsavedRewardRef.current = !isSaved;
      startUnlessCellular((await connection.getState()).type);
    }
  });

  return {
    prompt,
    adOutcome,
    hasFailed: startRequest.hasFailed || adRequest.hasFailed,
    requestStart: startRequest.run,
    watchAd: adRequest.run,
    closePrompt: () => setPrompt(null),
    acceptCellular() {
      setPrompt(null);
      task.start();
    },
  };
}
