import {shortenVendorName} from '../../../src/core/lan/vendorName';

test.each([
  ['Brother Industries, LTD.', 'Brother'],
  ['TP-LINK TECHNOLOGIES CO.,LTD.', 'TP-Link'],
  ['Hangzhou Hikvision Digital Technology Co.,Ltd.', 'Hikvision'],
  ['OnePlus Technology (Shenzhen) Co., Ltd', 'OnePlus'],
  ['BUFFALO.INC', 'Buffalo'],
  ['QNAP Systems, Inc.', 'QNAP'],
  ['Texas Instruments', 'Texas Instruments'],
  ['Bang & Olufsen A/S', 'Bang & Olufsen'],
  ['小米', '小米'],
])('shortenVendorName maps %s to %s', (companyName, expectedName) => {
  expect(shortenVendorName(companyName)).toBe(expectedName);
});
