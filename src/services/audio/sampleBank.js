import {SAMPLE_RATE, SAMPLES} from '~/assets/samples/samples';
import {loadSample} from './loadSample';

// Decoded samples by sound: [{pitch, loopFrame, buffer}].
export function createSampleBank() {
  const loading = new Map();
  const loaded = new Map();

  async function decode(sound) {
    const samples = SAMPLES[sound].map(async ({asset, ...sample}) => ({
      ...sample,
      buffer: await loadSample(asset, SAMPLE_RATE),
    }));
    loaded.set(sound, await Promise.all(samples));
  }

  // A load that failed is tried again the next time it is asked for.
  async function load(sound) {
    if (loaded.has(sound)) return;
    if (!loading.has(sound)) {
      const attempt = decode(sound).finally(() => loading.delete(sound));
      loading.set(sound, attempt);
    }
    await loading.get(sound);
  }

  function nearest(sound, note) {
    if (!loaded.has(sound)) throw new Error(`The ${sound} samples are not loaded.`);
    const distance = sample => Math.abs(sample.pitch - note);
    return loaded.get(sound).reduce((a, b) => (distance(b) < distance(a) ? b : a));
  }

  return {load, has: sound => loaded.has(sound), nearest};
}
