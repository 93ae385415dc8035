import {DEFAULT_INPUTS} from '~/music/inputs';
import {BAR_RANGE, VOICINGS} from '~/music/limits';
import {LANGUAGES} from '~/common/i18n';
import {SOUNDS} from '~/services/audio/sounds';
import {FORMAT_VERSION, oneOf, parseRecord, within} from './checks';
import {SETTINGS_KEY} from './keys';

// A null locale follows the device.
export const DEFAULT_SETTINGS = {
  sound: 'piano',
  defaultVoicing: DEFAULT_INPUTS.voicing,
  defaultLength: DEFAULT_INPUTS.bars,
  symbolStyle: 'text',
  locale: null,
};

const CHECKS = {
  sound: oneOf(SOUNDS),
  defaultVoicing: oneOf(VOICINGS),
  defaultLength: within(BAR_RANGE),
  symbolStyle: oneOf(['text', 'jazz']),
  locale: oneOf([null, ...LANGUAGES]),
};

export function createSettingsStore(storage) {
  const readRecord = async () => parseRecord(await storage.get(SETTINGS_KEY));

  // A field that is damaged, or has a value from a newer version, reads as its default.
  async function read() {
    const record = await readRecord();
    const settings = {...DEFAULT_SETTINGS};
    for (const [field, isValid] of Object.entries(CHECKS)) {
      if (isValid(record[field])) settings[field] = record[field];
    }
    return settings;
  }

  // Only the patch's fields change, so what another tab or a newer version wrote stays.
  async function write(patch) {
    const record = {version: FORMAT_VERSION, ...(await readRecord()), ...patch};
    await storage.set(SETTINGS_KEY, JSON.stringify(record));
  }

  return {read, write};
}
