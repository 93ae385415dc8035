// Written by scripts/render-samples.mjs.
import piano37 from './piano37.flac';
import piano41 from './piano41.flac';
import piano45 from './piano45.flac';
import piano49 from './piano49.flac';
import piano53 from './piano53.flac';
import piano57 from './piano57.flac';
import piano61 from './piano61.flac';
import piano65 from './piano65.flac';
import piano69 from './piano69.flac';
import piano73 from './piano73.flac';
import piano77 from './piano77.flac';
import piano81 from './piano81.flac';
import piano85 from './piano85.flac';
import piano89 from './piano89.flac';
import piano93 from './piano93.flac';
import piano97 from './piano97.flac';
import pad39 from './pad39.flac';
import pad45 from './pad45.flac';
import pad51 from './pad51.flac';
import pad57 from './pad57.flac';
import pad63 from './pad63.flac';
import pad69 from './pad69.flac';
import pad75 from './pad75.flac';
import pad81 from './pad81.flac';
import pad87 from './pad87.flac';
import pad93 from './pad93.flac';
import electricPiano37 from './electricPiano37.flac';
import electricPiano41 from './electricPiano41.flac';
import electricPiano45 from './electricPiano45.flac';
import electricPiano49 from './electricPiano49.flac';
import electricPiano53 from './electricPiano53.flac';
import electricPiano57 from './electricPiano57.flac';
import electricPiano61 from './electricPiano61.flac';
import electricPiano65 from './electricPiano65.flac';
import electricPiano69 from './electricPiano69.flac';
import electricPiano73 from './electricPiano73.flac';
import electricPiano77 from './electricPiano77.flac';
import electricPiano81 from './electricPiano81.flac';
import electricPiano85 from './electricPiano85.flac';
import electricPiano89 from './electricPiano89.flac';
import electricPiano93 from './electricPiano93.flac';
import electricPiano97 from './electricPiano97.flac';
import click72 from './click72.flac';

export const SAMPLE_RATE = 32000;
export const LEVEL_FROM = 1.5;

// `pitch` is the measured MIDI pitch. A sample loops from `loopFrame` to its end.
export const SAMPLES = {
  piano: [
    {asset: piano37, pitch: 37.011, loopFrame: 64331},
    {asset: piano41, pitch: 40.931, loopFrame: 64717},
    {asset: piano45, pitch: 44.968, loopFrame: 64444},
    {asset: piano49, pitch: 48.984, loopFrame: 64228},
    {asset: piano53, pitch: 52.986, loopFrame: 64787},
    {asset: piano57, pitch: 57.002, loopFrame: 64740},
    {asset: piano61, pitch: 61, loopFrame: 64076},
    {asset: piano65, pitch: 65.002, loopFrame: 68317},
    {asset: piano69, pitch: 69.004, loopFrame: 70348},
    {asset: piano73, pitch: 73.018, loopFrame: 67660},
    {asset: piano77, pitch: 77.032, loopFrame: 66066},
    {asset: piano81, pitch: 81.028, loopFrame: 67573},
    {asset: piano85, pitch: 85.044, loopFrame: 69298},
    {asset: piano89, pitch: 89.041, loopFrame: 64061},
    {asset: piano93, pitch: 93.073, loopFrame: 67455},
    {asset: piano97, pitch: 97.135, loopFrame: 65414},
  ],
  pad: [
    {asset: pad39, pitch: 39.002, loopFrame: 16145},
    {asset: pad45, pitch: 44.999, loopFrame: 22361},
    {asset: pad51, pitch: 50.96, loopFrame: 16154},
    {asset: pad57, pitch: 56.954, loopFrame: 16056},
    {asset: pad63, pitch: 62.893, loopFrame: 16069},
    {asset: pad69, pitch: 68.888, loopFrame: 16022},
    {asset: pad75, pitch: 75.039, loopFrame: 16038},
    {asset: pad81, pitch: 81.039, loopFrame: 18464},
    {asset: pad87, pitch: 87.034, loopFrame: 17284},
    {asset: pad93, pitch: 93.037, loopFrame: 20206},
  ],
  electricPiano: [
    {asset: electricPiano37, pitch: 37.03, loopFrame: 70185},
    {asset: electricPiano41, pitch: 41.012, loopFrame: 70361},
    {asset: electricPiano45, pitch: 45.012, loopFrame: 70127},
    {asset: electricPiano49, pitch: 48.977, loopFrame: 70336},
    {asset: electricPiano53, pitch: 53.024, loopFrame: 70358},
    {asset: electricPiano57, pitch: 57.024, loopFrame: 70110},
    {asset: electricPiano61, pitch: 61.028, loopFrame: 67062},
    {asset: electricPiano65, pitch: 64.99, loopFrame: 70342},
    {asset: electricPiano69, pitch: 68.99, loopFrame: 68364},
    {asset: electricPiano73, pitch: 72.994, loopFrame: 70196},
    {asset: electricPiano77, pitch: 76.996, loopFrame: 68503},
    {asset: electricPiano81, pitch: 80.996, loopFrame: 64973},
    {asset: electricPiano85, pitch: 85.028, loopFrame: 70360},
    {asset: electricPiano89, pitch: 88.974, loopFrame: 69021},
    {asset: electricPiano93, pitch: 92.974, loopFrame: 67012},
    {asset: electricPiano97, pitch: 97.022, loopFrame: 67463},
  ],
  click: [{asset: click72, pitch: 72}],
};
