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

// `pitch` is the measured MIDI pitch. A sample loops from `loopStart` seconds to its end.
export const SAMPLES = {
  piano: [
    {asset: piano37, pitch: 37.011, loopStart: 2.0103441},
    {asset: piano41, pitch: 40.931, loopStart: 2.0224066},
    {asset: piano45, pitch: 44.968, loopStart: 2.0138753},
    {asset: piano49, pitch: 48.982, loopStart: 2.0754378},
    {asset: piano53, pitch: 52.986, loopStart: 2.0245941},
    {asset: piano57, pitch: 57.002, loopStart: 2.0231253},
    {asset: piano61, pitch: 60.996, loopStart: 2.0361878},
    {asset: piano65, pitch: 65.002, loopStart: 2.1349066},
    {asset: piano69, pitch: 69.003, loopStart: 2.1983753},
    {asset: piano73, pitch: 73.017, loopStart: 2.1143753},
    {asset: piano77, pitch: 77.045, loopStart: 2.0645628},
    {asset: piano81, pitch: 81.028, loopStart: 2.1116566},
    {asset: piano85, pitch: 85.053, loopStart: 2.1655628},
    {asset: piano89, pitch: 89.053, loopStart: 2.0008441},
    {asset: piano93, pitch: 93.083, loopStart: 2.1079691},
    {asset: piano97, pitch: 97.132, loopStart: 2.0441878},
  ],
  pad: [
    {asset: pad39, pitch: 39.002, loopStart: 0.5045316},
    {asset: pad45, pitch: 44.999, loopStart: 0.6987816},
    {asset: pad51, pitch: 50.96, loopStart: 0.5048128},
    {asset: pad57, pitch: 56.954, loopStart: 0.5017503},
    {asset: pad63, pitch: 62.893, loopStart: 0.5021566},
    {asset: pad69, pitch: 68.888, loopStart: 0.5006878},
    {asset: pad75, pitch: 75.039, loopStart: 0.5011878},
    {asset: pad81, pitch: 81.039, loopStart: 0.5770003},
    {asset: pad87, pitch: 87.034, loopStart: 0.5401253},
    {asset: pad93, pitch: 93.037, loopStart: 0.6314378},
  ],
  electricPiano: [
    {asset: electricPiano37, pitch: 37.03, loopStart: 2.1932816},
    {asset: electricPiano41, pitch: 41.012, loopStart: 2.1987816},
    {asset: electricPiano45, pitch: 45.012, loopStart: 2.1914691},
    {asset: electricPiano49, pitch: 48.977, loopStart: 2.1980003},
    {asset: electricPiano53, pitch: 53.024, loopStart: 2.1986878},
    {asset: electricPiano57, pitch: 57.024, loopStart: 2.1909378},
    {asset: electricPiano61, pitch: 61.028, loopStart: 2.0956878},
    {asset: electricPiano65, pitch: 64.99, loopStart: 2.1981878},
    {asset: electricPiano69, pitch: 68.99, loopStart: 2.1363753},
    {asset: electricPiano73, pitch: 72.994, loopStart: 2.1936253},
    {asset: electricPiano77, pitch: 76.996, loopStart: 2.1407191},
    {asset: electricPiano81, pitch: 80.996, loopStart: 2.0304066},
    {asset: electricPiano85, pitch: 85.028, loopStart: 2.1987503},
    {asset: electricPiano89, pitch: 88.974, loopStart: 2.1569066},
    {asset: electricPiano93, pitch: 92.974, loopStart: 2.0941253},
    {asset: electricPiano97, pitch: 97.022, loopStart: 2.1082191},
  ],
  click: [{asset: click72, pitch: 72}],
};
