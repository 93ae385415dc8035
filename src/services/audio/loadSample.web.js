// On the web an asset is its address on our own origin. An offline context decodes off the main
// thread and needs no gesture.
export async function loadSample(asset, sampleRate) {
  const response = await fetch(asset, {priority: 'low'});
  if (!response.ok) throw new Error(`Cannot load ${asset} (${response.status}).`);
  const bytes = await response.arrayBuffer();
  return new OfflineAudioContext(1, 1, sampleRate).decodeAudioData(bytes);
}
