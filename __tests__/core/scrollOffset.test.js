import {getNearestScrollOffset} from '../../src/core/scrollOffset';

test.each([
  ['stays for a visible view', {top: 150, bottom: 250}, 100],
  ['scrolls up to a view above', {top: 20, bottom: 120}, 20],
  ['scrolls down to a view below', {top: 450, bottom: 550}, 150],
  ['shows the top of a view that is too tall', {top: 300, bottom: 900}, 300],
])('getNearestScrollOffset %s', (description, bounds, expectedOffset) => {
  expect(
    getNearestScrollOffset({offset: 100, viewportHeight: 400, ...bounds}),
  ).toBe(expectedOffset);
});
