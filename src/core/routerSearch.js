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

function findSimilarNames(text) {
  return nameIndex.search(text).map(result => result.item.login);
}

function findNamesWithin(text) {
  return searchEntries
    .filter(({names}) => names.some(name => text.includes(name)))
    .map(({login}) => login);
}

function extractHost(address) {
  return address.replace(/^(https?:\/\/)?(www\.)?/, '').split(/[/:]/)[0];
}

function findAddresses(text) {
  const hostPrefix = extractHost(text);
  return ROUTER_LOGINS.filter(({addresses}) =>
    addresses.some(address => extractHost(address).startsWith(hostPrefix)),
  );
}

/** Returns the logins whose brand resembles `query` or whose address starts with it. */
export function searchRouterLogins(query) {
  const text = normalizeSearchText(query);
  if (text === '') {
    return ROUTER_LOGINS;
  }
  const matches = new Set([
    ...findSimilarNames(text),
    ...findNamesWithin(text),
    ...findAddresses(text),
  ]);
  // A model can follow a partial or misspelt brand, as in "fritz 7590".
  const [firstWord] = text.split(/\s/);
  return matches.size > 0 ? [...matches] : findSimilarNames(firstWord);
}
