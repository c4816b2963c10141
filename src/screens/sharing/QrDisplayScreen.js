import {SavedCode} from './SavedCode';
import {UnsavedCode} from './UnsavedCode';

/** Shows the entry at `route.params.entryId`, or without it the Wi-Fi draft. */
export function QrDisplayScreen({route}) {
  return route.params?.entryId ? (
    <SavedCode {...route.params} />
  ) : (
    <UnsavedCode />
  );
}
