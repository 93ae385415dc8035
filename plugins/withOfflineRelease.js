const {withAndroidFile} = require('./withAndroidFile');

// Debug builds need INTERNET to reach Metro, so app.json cannot block it. Gradle merges this
// manifest into release builds only, above the app's own and every library's.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

module.exports = config => withAndroidFile(config, 'release/AndroidManifest.xml', RELEASE_MANIFEST);
