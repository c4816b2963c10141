import {useEffect} from 'react';
import {useSelector} from 'react-redux';

import {fetchPrice} from '../../core/billingRequests';
import {getFailureStatus} from '../../core/purchaseStatus';
import {useAsyncTask} from '../../hooks/useAsyncTask';
import {useServices} from '../../hooks/useServices';
import {selectConnection} from '../../store/connectionSlice';

/** Loads the localised price, and loads it again when the connection type changes. */
export function usePrice() {
  const services = useServices();
  const connectionType = useSelector(selectConnection).type;
  const {result, error, isRunning, start} = useAsyncTask(() =>
    fetchPrice(services),
  );

  useEffect(() => {
    start();
  }, [start, connectionType]);

  return {
    price: result,
    isPriceLoading: isRunning,
    failureStatus: error && getFailureStatus(error),
    retryPrice: start,
  };
}
