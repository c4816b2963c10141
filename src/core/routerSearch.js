import Fuse from 'fuse.js';

import {ROUTER_LOGINS} from '../data/routerLogins';
import {normalizeSearchText} from './textInput';

const searchEntries = ROUTER_LOGINS.map(login => ({
  login,
  names: [login.brand, ...(login.aliases ?? [])].map(normalizeSearchText),
}));

const nameIndex = new Fuse(searchEntries, {
  keys: ['names'],
  threshold: 0.3,
  ignoreLocation: true,
});

function searchNames(text) {
  return nameIndex.search(text).map(result => result.item.login);
}

/** Returns the logins whose brand resembles `query` or whose address starts with it. */
export function searchRouterLogins(query) {
  const text = normalizeSearchText(query).replace(/^https?:\/\/|\/$/g, '');
  if (text === '') {
    return ROUTER_LOGINS;
  }
  const addressMatches = ROUTER_LOGINS.filter(login =>
    login.addresses.some(address => address.startsWith(text)),
  );
  const matches = [...new Set([...searchNames(text), ...addressMatches])];
  // People add the model after the brand, as in "netgear r7000".
  const [firstWord] = text.split(/\s/);
  return matches.length > 0 ? matches : searchNames(firstWord);
}
