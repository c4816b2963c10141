import {createContext, useContext, useEffect, useRef, useState} from 'react';

const WifiDraftContext = createContext(null);

/** Carries an unsaved network to the next screen, since route params must not hold a password. */
export function WifiDraftProvider({children}) {
  const draftRef = useRef(null);
  return <WifiDraftContext value={draftRef}>{children}</WifiDraftContext>;
}

/** Returns `setDraft(network)`. Call it just before opening a screen that takes the draft. */
export function useSetWifiDraft() {
  const draftRef = useContext(WifiDraftContext);
  return network => {
    draftRef.current = network;
  };
}

/** Returns the draft that this screen was opened with, or `null`. It lives only as long as the screen. */
export function useWifiDraft() {
  const draftRef = useContext(WifiDraftContext);
  const [draft] = useState(draftRef.current);

  useEffect(() => {
    draftRef.current = null;
  }, [draftRef]);

  return draft;
}
