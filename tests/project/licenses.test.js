import {execFileSync} from 'node:child_process';
import licenses from '~/assets/licenses/licenses.json';

test('the licences shown in Settings are those of the bundled files', () => {
  const fresh = execFileSync(process.execPath, ['scripts/make-licenses.mjs', '--print']);
  expect(licenses).toEqual(JSON.parse(fresh));
});
