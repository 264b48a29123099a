import { findDevSources } from '../findDevSources';

test('returns the sources under dev/ and test/', () => {
  const sources = ['/index.ts', '/src/registerApp.tsx', '/dev/fakeAdProvider.ts', '/test/fakeServices.ts'];

  expect(findDevSources(sources)).toEqual(['/dev/fakeAdProvider.ts', '/test/fakeServices.ts']);
});

test('ignores a dev directory inside a dependency', () => {
  expect(findDevSources(['/index.ts', '/node_modules/library/dev/index.js'])).toEqual([]);
});

test('throws when the paths are not relative to the project root', () => {
  expect(() => findDevSources(['/home/raidbook/index.ts'])).toThrow('sources lacks "/index.ts"');
});
