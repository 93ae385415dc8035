const {AndroidConfig, withAndroidManifest} = require('expo/config-plugins');
const {withAndroidFile} = require('./withAndroidFile');

const RESOURCE = 'xml/data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const excludes = DOMAINS.map(domain => `    <exclude domain="${domain}" path="." />`).join('\n');
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${excludes}
  </cloud-backup>
  <device-transfer>
${excludes}
  </device-transfer>
</data-extraction-rules>
`;

// From Android 12, `allowBackup: false` alone still lets the system copy data to another device.
module.exports = config =>
  withAndroidManifest(withAndroidFile(config, `main/res/${RESOURCE}.xml`, RULES), mod => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@${RESOURCE}`;
    return mod;
  });
