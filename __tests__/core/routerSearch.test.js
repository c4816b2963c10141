import {searchRouterLogins} from '../../src/core/routerSearch';

test.each([
  ['a misspelling', 'netgaer', 'NETGEAR'],
  ['a missing hyphen', 'tplink', 'TP-Link'],
  ['a space for a hyphen', 'd link', 'D-Link DIR'],
  ['full-width letters', 'ＡＳＵＳ', 'ASUS'],
  ['a model after the brand', 'asus rt-ax88u pro', 'ASUS'],
  ['a Japanese name', 'バッファロー', 'Buffalo'],
  ['a Korean name', '아이피타임', 'ipTIME'],
  ['a Chinese name', '小米', 'Xiaomi'],
  ['a pasted address', 'http://192.168.88.1/', 'MikroTik'],
])('searchRouterLogins understands %s', (description, query, expectedBrand) => {
  expect(searchRouterLogins(query)[0]?.brand).toBe(expectedBrand);
});

test('searchRouterLogins returns nothing for an unknown brand', () => {
  expect(searchRouterLogins('qqqq')).toEqual([]);
});
