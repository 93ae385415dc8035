// An offline context decodes off the main thread, and needs no gesture.
let decoder = null;

// On the web an asset is its address on our own origin.
export async function loadSample(asset, sampleRate) {
  const response = await fetch(asset, {priority: 'low'});
  if (!response.ok) throw new Error(`Cannot load ${asset} (${response.status}).`);
  const bytes = await response.arrayBuffer();
  decoder ??= new OfflineAudioContext(1, 1, sampleRate);
  return decoder.decodeAudioData(bytes);
}
