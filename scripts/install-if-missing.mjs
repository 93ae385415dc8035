import {execSync} from 'node:child_process';
import {existsSync} from 'node:fs';

// npm writes this file last, so an interrupted install is done again.
if (!existsSync('node_modules/.package-lock.json')) {
  // A tarball from `npm pack` has no lockfile.
  const command = existsSync('package-lock.json') ? 'ci' : 'install';
  execSync(`npm ${command} --include=dev --no-audit --no-fund`, {stdio: 'inherit'});
}
