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
  ['a word before the brand', 'router netgear', 'NETGEAR'],
  ['a phrase without spaces', '小米路由器', 'Xiaomi'],
  ['a model joined to the brand', 'fritzbox7590ax', 'FRITZ!Box'],
  ['an address with a path', 'http://192.168.88.1:80/webfig/', 'MikroTik'],
  ['an address without www', 'routerlogin.net', 'NETGEAR'],
  ['a pasted address', 'http://192.168.88.1/', 'MikroTik'],
])('searchRouterLogins matches %s', (description, query, expectedBrand) => {
  expect(searchRouterLogins(query)[0]?.brand).toBe(expectedBrand);
});

test('searchRouterLogins returns nothing for an unknown brand', () => {
  expect(searchRouterLogins('qqqq')).toEqual([]);
});
