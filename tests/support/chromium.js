const {execSync} = require('node:child_process');

exports.launchOptions = {
  executablePath: process.env.CHROMIUM ?? execSync('command -v chromium').toString().trim(),
};
