// To add or upgrade a package: search its source for calls home, note the finding in
// docs/privacy.md, and then put its version in reviewedPackages.json.
import fs from 'node:fs';
import {linkedModules} from './nativeProjects';
import reviewed from './reviewedPackages.json';

const readJson = file => JSON.parse(fs.readFileSync(file, 'utf8'));

test('the runtime dependencies are the reviewed ones, at the reviewed versions', () => {
  const {dependencies, optionalDependencies} = readJson('package.json');
  expect({...dependencies, ...optionalDependencies}).toEqual(reviewed.dependencies);
});

test('native code comes only from reviewed packages', () => {
  const linked = ['android', 'ios'].flatMap(linkedModules).map(module => module.name);
  const indirect = new Set(linked.filter(name => !(name in reviewed.dependencies)));
  expect([...indirect].sort()).toEqual(reviewed.indirectNativeModules);
});

test('the lockfile names no registry or other host to install from', () => {
  const packages = Object.entries(readJson('package-lock.json').packages);
  expect(packages.length).toBeGreaterThan(Object.keys(reviewed.dependencies).length);
  expect(packages.filter(([, entry]) => entry.resolved).map(([name]) => name)).toEqual([]);
});
