import {expect} from './fixtures';

// An init script. Wraps the browser's real output: `heard.level()` is its peak now, `heard.starts` holds each
// source's start time, and `heard.isBroken` makes it refuse.
export function listenIn() {
  const peakOf = ({destination: meter}) => {
    const wave = new Float32Array(meter.fftSize);
    meter.getFloatTimeDomainData(wave);
    return Math.max(...wave.map(Math.abs));
  };
  // The newest context need not be the one that plays.
  const level = () =>
    Math.max(0, ...heard.contexts.filter(({state}) => state !== 'closed').map(peakOf));
  const heard = (window.heard = {starts: [], contexts: [], isBroken: false, level});
  const refuseIfBroken = () => {
    if (heard.isBroken) throw new DOMException('No audio device', 'NotSupportedError');
  };
  window.AudioContext = class extends AudioContext {
    constructor(options) {
      refuseIfBroken();
      super(options);
      heard.contexts.push(this);
      const meter = this.createAnalyser();
      meter.connect(this.destination);
      Object.defineProperty(this, 'destination', {value: meter});
    }
    createBufferSource() {
      refuseIfBroken();
      const source = super.createBufferSource();
      source.start = time => {
        heard.starts.push(time);
        AudioBufferSourceNode.prototype.start.call(source, time);
      };
      return source;
    }
  };
}

export const level = page => page.evaluate(() => window.heard.level());
export const expectSound = page =>
  expect.poll(() => level(page), {intervals: [50]}).toBeGreaterThan(0.01);
