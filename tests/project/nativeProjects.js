// The native projects and modules as Expo's own tools generate and list them. Needs only Node.
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {XMLParser} from 'fast-xml-parser';

const env = {...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'};
const runExpoTool = (tool, args, cwd) =>
  execFileSync(process.execPath, [require.resolve(`expo/bin/${tool}`), ...args], {
    cwd,
    env,
    encoding: 'utf8',
    stdio: 'pipe',
  });

// Gives a scratch folder holding android/ and ios/. `expo config --type introspect` would be
// quicker, but shows neither the release manifest nor the privacy manifest.
export function generateNativeProjects() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'native-projects-'));
  for (const entry of ['app.json', 'package.json', 'plugins', 'src/assets/icon']) {
    fs.cpSync(entry, path.join(folder, entry), {recursive: true});
  }
  fs.symlinkSync(path.resolve('node_modules'), path.join(folder, 'node_modules'), 'junction');
  const template = path.resolve('node_modules/expo/template.tgz');
  runExpoTool('cli', ['prebuild', '--no-install', '--template', template], folder);
  return folder;
}

const askAutolinking = (command, platform) =>
  JSON.parse(runExpoTool('autolinking', [command, '--platform', platform, '--json']));

// [{name, folders}] for 'android' or 'ios'. Only Android's have `folders`, their Gradle projects.
export function linkedModules(platform) {
  const {modules} = askAutolinking('resolve', platform);
  const {dependencies} = askAutolinking('react-native-config', platform);
  return [
    ...modules.map(({packageName, projects}) => ({
      name: packageName,
      folders: projects?.map(project => project.sourceDir),
    })),
    ...Object.values(dependencies).map(({name, platforms: {android}}) => ({
      name,
      folders: android ? [android.sourceDir] : undefined,
    })),
  ];
}

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (name, elementPath, isLeaf, isAttribute) => !isAttribute,
});

// Each child element is in an array under its name, and each attribute a string under its own.
export const readXml = file => parser.parse(fs.readFileSync(file, 'utf8'));

const orderedParser = new XMLParser({preserveOrder: true, parseTagValue: false});

function plistValue(element) {
  const [[tag, children]] = Object.entries(element);
  if (tag === 'true' || tag === 'false') return tag === 'true';
  if (tag === 'array') return children.map(plistValue);
  if (tag !== 'dict') return children[0]?.['#text'];
  const items = children.map(plistValue);
  return Object.fromEntries(items.flatMap((key, at) => (at % 2 ? [] : [[key, items[at + 1]]])));
}

// Numbers come as strings.
export const readPlist = file =>
  plistValue(orderedParser.parse(fs.readFileSync(file, 'utf8')).at(-1).plist[0]);

// The manifests that a Gradle project gives to a release build.
export const releaseManifests = folder =>
  fs
    .readdirSync(path.join(folder, 'src'))
    .filter(sourceSet => !/debug|test/i.test(sourceSet))
    .flatMap(sourceSet =>
      fs
        .readdirSync(path.join(folder, 'src', sourceSet))
        .filter(file => /^AndroidManifest.*\.xml$/.test(file))
        .map(file => readXml(path.join(folder, 'src', sourceSet, file)).manifest[0]),
    );
