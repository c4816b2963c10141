import {useDispatch} from 'react-redux';

import {useAsyncTask} from '../../hooks/useAsyncTask';
import {updateSettings} from '../../store/settingsSlice';

/** Unlike `useAction`, this also saves a change made while an earlier one is being written. */
export function useSettingsAction() {
  const dispatch = useDispatch();
  const {start, status} = useAsyncTask(({input: changes}) =>
    dispatch(updateSettings(changes)),
  );
  return {saveSettings: start, hasFailed: status === 'failed'};
}
