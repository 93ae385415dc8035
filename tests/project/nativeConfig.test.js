// Each list is exact, so that anything which a library or an upgrade adds fails until reviewed.
import fs from 'node:fs';
import path from 'node:path';
import {FILE_TYPES} from '~/services/files/fileTypes';
import {
  generateNativeProjects,
  linkedModules,
  readPlist,
  readXml,
  releaseManifests,
} from './nativeProjects';

let root;
beforeAll(() => {
  root = generateNativeProjects();
});
afterAll(() => fs.rmSync(root, {recursive: true}));

const inRoot = file => path.join(root, file);
const nameOf = element => element['android:name'];
const sortedSet = values => [...new Set(values)].sort();

describe('Android', () => {
  let main, application, inRelease;
  beforeAll(() => {
    [main] = readXml(inRoot('android/app/src/main/AndroidManifest.xml')).manifest;
    [application] = main.application;
    const libraries = linkedModules('android').flatMap(module => module.folders);
    const folders = [inRoot('android/app'), 'node_modules/react-native/ReactAndroid', ...libraries];
    inRelease = folders.flatMap(releaseManifests);
  });

  const permissionsIn = manifests =>
    manifests.flatMap(manifest =>
      Object.entries(manifest).flatMap(([tag, elements]) =>
        tag.startsWith('uses-permission') ? elements : [],
      ),
    );
  const isRemoval = permission => permission['tools:node'] === 'remove';

  test('the release has no permission, whatever its libraries ask for', () => {
    const removed = permissionsIn(releaseManifests(inRoot('android/app')))
      .filter(isRemoval)
      .map(nameOf);
    const asked = permissionsIn(inRelease)
      .filter(permission => !isRemoval(permission))
      .map(nameOf);
    // Only expo-file-system's own manifest still asks for this one.
    expect(asked).toContain('android.permission.READ_EXTERNAL_STORAGE');
    expect(asked.filter(name => !removed.includes(name))).toEqual([]);
  });

  test('a debug build can still reach Metro', () => {
    const kept = permissionsIn([main]).filter(permission => !isRemoval(permission));
    expect(kept.map(nameOf)).toEqual(['android.permission.INTERNET']);
  });

  test('the release has one activity, two private file providers, and no service or receiver', () => {
    const components = inRelease
      .flatMap(manifest => manifest.application ?? [])
      .flatMap(element =>
        ['activity', 'activity-alias', 'provider', 'receiver', 'service'].flatMap(
          tag => element[tag] ?? [],
        ),
      )
      .map(component => `${nameOf(component)} exported=${component['android:exported']}`);
    expect(sortedSet(components)).toEqual([
      '.FileSystemFileProvider exported=false',
      '.MainActivity exported=true',
      '.SharingFileProvider exported=false',
    ]);
  });

  test('nothing goes to a backup or to another device', () => {
    expect(application).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    const file = inRoot('android/app/src/main/res/xml/data_extraction_rules.xml');
    const [rules] = readXml(file)['data-extraction-rules'];
    const domains = ['root', 'file', 'database', 'sharedpref', 'external'];
    const everything = [{exclude: domains.map(domain => ({domain, path: '.'}))}];
    expect(rules).toEqual({'cloud-backup': everything, 'device-transfer': everything});
  });

  test('over-the-air updates are off, and no other service is configured', () => {
    const entries = application['meta-data'].map(entry => [nameOf(entry), entry['android:value']]);
    expect(Object.fromEntries(entries)).toEqual({
      'expo.modules.updates.ENABLED': 'false',
      'expo.modules.updates.ENABLE_BSDIFF_PATCH_SUPPORT': 'true',
      'expo.modules.updates.EXPO_UPDATES_CHECK_ON_LAUNCH': 'NEVER',
      'expo.modules.updates.EXPO_UPDATES_LAUNCH_WAIT_MS': '0',
    });
  });

  test("storage's cap is raised, and the audio library's downloaded codecs are left out", () => {
    const lines = fs.readFileSync(inRoot('android/gradle.properties'), 'utf8').split('\n');
    expect(lines).toEqual(
      expect.arrayContaining([
        'AsyncStorage_db_size_in_MB=512',
        'disableAudioapiFFmpeg=true',
        'disableAudioapiStaticExternalLibs=true',
      ]),
    );
  });

  test('Back reaches BackHandler, the screen turns freely, and both languages are listed', () => {
    expect(application['android:enableOnBackInvokedCallback']).toBe('false');
    expect(application.activity[0]['android:screenOrientation']).toBe('unspecified');
    const locales = readXml(inRoot('android/app/src/main/res/xml/locales_config.xml'));
    expect(locales['locale-config'][0].locale.map(nameOf)).toEqual(['en', 'es']);
  });

  test("the activity hides expo-key-event's view, by the name that the library gives it", () => {
    const read = file => fs.readFileSync(file, 'utf8');
    const activity = read(
      inRoot('android/app/src/main/java/app/chordprogressiongenerator/MainActivity.kt'),
    );
    const [, viewClass] = activity.match(/child !is ([\w.]+)/);
    const folder = 'node_modules/expo-key-event/android/src/main/java';
    expect(read(`${folder}/${viewClass.replaceAll('.', '/')}.kt`)).toMatch(/^class \w+View\(/m);
    expect(activity.match(/^  override fun onPostCreate/gm)).toHaveLength(1);
  });
});

describe('iOS', () => {
  const plist = file => readPlist(inRoot(`ios/Chords/${file}`));

  test('Info.plist has no usage string, background mode or other unreviewed key', () => {
    const keys = Object.keys(plist('Info.plist')).filter(key => !key.startsWith('CFBundle'));
    expect(keys.sort()).toEqual([
      'CADisableMinimumFrameDurationOnPhone',
      'ITSAppUsesNonExemptEncryption',
      'LSMinimumSystemVersion',
      'LSRequiresIPhoneOS',
      'NSAppTransportSecurity',
      'NSUserActivityTypes',
      'RCTAsyncStorageExcludeFromBackup',
      'RCTMetroPort',
      'UILaunchStoryboardName',
      'UIRequiredDeviceCapabilities',
      'UIRequiresFullScreen',
      'UIStatusBarStyle',
      'UISupportedInterfaceOrientations',
      'UISupportedInterfaceOrientations~ipad',
      'UIUserInterfaceStyle',
      'UIViewControllerBasedStatusBarAppearance',
      'UTImportedTypeDeclarations',
    ]);
  });

  test('projects stay out of iCloud, and the app has no entitlement', () => {
    expect(plist('Info.plist').RCTAsyncStorageExcludeFromBackup).toBe(true);
    expect(plist('Chords.entitlements')).toEqual({});
  });

  test('the privacy manifest declares no collected data and no tracking', () => {
    const api = (category, ...reasons) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: reasons,
    });
    expect(plist('PrivacyInfo.xcprivacy')).toEqual({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyAccessedAPITypes: [
        api('DiskSpace', 'E174.1'),
        api('FileTimestamp', 'C617.1', '3B52.1'),
        api('SystemBootTime', '35F9.1'),
        api('UserDefaults', 'CA92.1'),
      ],
    });
  });

  test('over-the-air updates are off', () => {
    expect(plist('Supporting/Expo.plist')).toEqual({
      EXUpdatesEnabled: false,
      EXUpdatesCheckOnLaunch: 'NEVER',
      EXUpdatesEnableBsdiffPatchSupport: true,
      EXUpdatesLaunchWaitMs: '0',
    });
  });

  test('an iPad turns every way, and both languages are listed', () => {
    const info = plist('Info.plist');
    expect(info['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
    expect(info.CFBundleLocalizations).toEqual(['en', 'es']);
  });

  test('the share sheet, which goes by extension, can tell the type of a .musicxml file', () => {
    const {UTI, mimeType} = FILE_TYPES.musicxml;
    expect(plist('Info.plist').UTImportedTypeDeclarations).toMatchObject([
      {
        UTTypeIdentifier: UTI,
        UTTypeTagSpecification: {
          'public.filename-extension': ['musicxml'],
          'public.mime-type': [mimeType],
        },
      },
    ]);
  });
});
