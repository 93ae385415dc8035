import {getRandomValues} from 'expo-crypto';

const randomWords = count => getRandomValues(new Uint32Array(count));
const inBase36 = word => word.toString(36).padStart(7, '0');

// 64 random bits in 14 characters. Every chord and note stores one, so a UUID would add up.
export function newId() {
  const [high, low] = randomWords(2);
  return inBase36(high) + inBase36(low);
}

export const newSeed = () => randomWords(1)[0];
