import {drawSystem} from '../../src/music/notation/drawSystem.js';
import {layOutPage, systemsBetween} from '../../src/music/notation/layOutPage.js';
import {measureScore} from '../../src/music/notation/measureScore.js';

const BOX = {width: 760, height: 700};

// From a timeline to the path data of the systems in sight.
export function engrave(timeline) {
  const page = layOutPage(measureScore(timeline, 'text'), BOX);
  return systemsBetween(page, 0, BOX.height).map(index => drawSystem(page, index));
}
