const fs = require('node:fs');
const path = require('node:path');
const {withDangerousMod} = require('expo/config-plugins');

// Adds a file to the generated Android project, at `file` under app/src.
exports.withAndroidFile = (config, file, text) =>
  withDangerousMod(config, [
    'android',
    mod => {
      const target = path.join(mod.modRequest.platformProjectRoot, 'app/src', file);
      fs.mkdirSync(path.dirname(target), {recursive: true});
      fs.writeFileSync(target, text);
      return mod;
    },
  ]);
