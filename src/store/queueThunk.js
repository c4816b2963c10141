/**
 * Makes `thunk` run after every queued thunk before it has settled. All storage
 * access goes through this queue, so a thunk's `getState()` matches what is stored.
 * A queued thunk must not await another queued thunk.
 */
export function queueThunk(thunk) {
  return (dispatch, getState, services) =>
    services.storageQueue(() => thunk(dispatch, getState, services));
}
