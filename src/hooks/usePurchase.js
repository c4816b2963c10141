import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {getFailureStatus, getResultStatus} from '../core/purchaseStatus';
import {selectConnection} from '../store/connectionSlice';
import {selectIsPurchasePending} from '../store/entitlementSlice';
import {buyPremium, restorePremium} from '../store/entitlementThunks';
import {useAction} from './useAction';

/**
 * Runs Buy or Restore, one at a time. `runningRequest` is `buy`, `restore` or
 * `null`, and `status` is that of the last result, for a `PurchaseNotice`.
 */
export function usePurchase() {
  const dispatch = useDispatch();
  const [lastRequest, setLastRequest] = useState(null);
  const [status, setStatus] = useState(null);
  const connectionType = useSelector(selectConnection).type;
  const isPending = useSelector(selectIsPurchasePending);

  useEffect(() => {
    setStatus(lastStatus => (lastStatus === 'offline' ? null : lastStatus));
  }, [connectionType]);

  useEffect(() => {
    if (!isPending) {
      setStatus(lastStatus => (lastStatus === 'pending' ? null : lastStatus));
    }
  }, [isPending]);

  const {run, isRunning} = useAction(async (requestName, thunk) => {
    setLastRequest(requestName);
    setStatus(null);
    setStatus(await dispatch(thunk).then(getResultStatus, getFailureStatus));
  });

  return {
    status,
    runningRequest: isRunning ? lastRequest : null,
    startPurchase: () => run('buy', buyPremium()),
    startRestore: () => run('restore', restorePremium()),
    clearStatus: () => setStatus(null),
  };
}
