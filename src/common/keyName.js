import {tonicLabel} from '~/music/theory/key';

// "E♭ Dorian"
export const keyName = (t, key) =>
  t('music.key', {tonic: tonicLabel(key), mode: t(`music.modes.${key.mode}`)});
