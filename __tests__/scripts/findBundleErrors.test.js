import {findBundleErrors} from '../../scripts/findBundleErrors';

test('a bundle of exactly 8 MB is accepted', () => {
  expect(findBundleErrors({byteCount: 8e6, modulePaths: ['index.js']})).toEqual(
    [],
  );
});

test('a bundle above 8 MB is rejected', () => {
  expect(
    findBundleErrors({byteCount: 8000001, modulePaths: ['index.js']}),
  ).toEqual([expect.stringContaining('got 8000001')]);
});

test.each(['dev/fakeNet.js', 'dev\\fakeNet.js'])(
  'a bundle with %s is rejected',
  modulePath => {
    expect(
      findBundleErrors({byteCount: 1, modulePaths: ['index.js', modulePath]}),
    ).toEqual([expect.stringContaining(modulePath)]);
  },
);

test("a library's own dev directory is accepted", () => {
  const modulePaths = ['index.js', 'node_modules/library/dev/index.js'];

  expect(findBundleErrors({byteCount: 1, modulePaths})).toEqual([]);
});

test('module paths that are not project-relative are rejected', () => {
  expect(
    findBundleErrors({byteCount: 1, modulePaths: ['/app/index.js']}),
  ).toEqual([expect.stringContaining('entry file')]);
});
