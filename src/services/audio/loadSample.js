import {nativeAudio} from './nativeAudio';

export const loadSample = async (asset, sampleRate) =>
  nativeAudio().decodeAudioData(asset, sampleRate);
