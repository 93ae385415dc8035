// Renders src/assets/samples from the FluidR3 SoundFont. Needs the fluidsynth and flac programs.
// Usage: node scripts/render-samples.mjs [path to FluidR3_GM.sf2]
import {execFileSync} from 'node:child_process';
import {mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {writeMidi} from 'midi-file';

const SOUNDFONT = process.argv[2] ?? '/usr/share/sounds/sf2/FluidR3_GM.sf2';
const OUTPUT = 'src/assets/samples';
const RATE = 32000;
const SECONDS = 3;
const CROSSFADE = 0.5;
// A struck note decays as recorded until here. The rest is level, and the sampler fades it.
const LEVEL_FROM = 1.5;
// The SoundFont's treble dies too soon to carry a tune: by LEVEL_FROM, allow a fall of 18 dB.
const DEEPEST_FALL = 1 / 8;
const LOUDNESS = 0.1;

const frames = seconds => Math.round(seconds * RATE);
const series = (from, to, step) =>
  Array.from({length: Math.floor((to - from) / step) + 1}, (_, index) => from + index * step);

function dot(wave, a, b, length) {
  let sum = 0;
  for (let index = 0; index < length; index++) sum += wave[a + index] * wave[b + index];
  return sum;
}

function rms(wave, fromSeconds, seconds) {
  const [from, length] = [frames(fromSeconds), frames(seconds)];
  return Math.sqrt(dot(wave, from, from, length) / length);
}

const peak = wave => wave.reduce((most, value) => Math.max(most, Math.abs(value)), 0);

// Keeps the stronger channel alone: the piano's two microphones partly cancel when mixed.
function record(program, noteNumber, velocity) {
  const folder = mkdtempSync(path.join(tmpdir(), 'samples-'));
  const [midi, raw] = ['note.mid', 'note.raw'].map(name => path.join(folder, name));
  const track = [
    {deltaTime: 0, type: 'programChange', channel: 0, programNumber: program},
    {deltaTime: 0, type: 'noteOn', channel: 0, noteNumber, velocity},
    {deltaTime: 2 * (SECONDS + 2), type: 'noteOff', channel: 0, noteNumber, velocity: 0},
    {deltaTime: 0, type: 'endOfTrack', meta: true},
  ];
  const header = {format: 0, numTracks: 1, ticksPerBeat: 1};
  writeFileSync(midi, Buffer.from(writeMidi({header, tracks: [track]})));
  const options = `-qni -R0 -C0 -g1 -r${RATE} -Traw -Ofloat -o synth.dynamic-sample-loading=1`;
  execFileSync('fluidsynth', [...options.split(' '), '-F', raw, SOUNDFONT, midi]);
  const stereo = new Float32Array(new Uint8Array(readFileSync(raw)).buffer);
  rmSync(folder, {recursive: true});
  const [left, right] = [0, 1].map(side => stereo.filter((_, index) => index % 2 === side));
  const wave = rms(left, 0.1, 1) > rms(right, 0.1, 1) ? left : right;
  const threshold = peak(wave) / 50;
  return wave.slice(wave.findIndex(value => Math.abs(value) > threshold));
}

function powerAt(wave, hertz) {
  const coefficient = 2 * Math.cos((2 * Math.PI * hertz) / RATE);
  let [last, before] = [0, 0];
  for (const value of wave) [last, before] = [value + coefficient * last - before, last];
  return last * last + before * before - coefficient * last * before;
}

// The true pitch as a fractional MIDI number: the centre of the power near the first two partials.
function measurePitch(wave, note) {
  const windowed = wave.map((value, index) => value * Math.sin((Math.PI * index) / wave.length));
  let [total, moment] = [0, 0];
  for (const pitch of series(note - 1, note + 1, 1 / 256)) {
    const hertz = 440 * 2 ** ((pitch - 69) / 12);
    const power = powerAt(windowed, hertz) + powerAt(windowed, 2 * hertz);
    total += power;
    moment += power * pitch;
  }
  return Number((moment / total).toFixed(3));
}

function shapeDecay(wave) {
  const [step, width] = [0.05, 0.25];
  const levelAt = time => rms(wave, Math.max(0, time - width / 2), width);
  const gains = series(0, SECONDS + 2 * step, step).map(time => {
    const held = Math.min(time, LEVEL_FROM);
    const floor = levelAt(0) * DEEPEST_FALL ** Math.sqrt(held / LEVEL_FROM);
    return Math.max(floor, levelAt(held)) / levelAt(time);
  });
  return wave.slice(0, frames(SECONDS)).map((value, index) => {
    const place = index / frames(step);
    const below = Math.floor(place);
    return value * (gains[below] + (gains[below + 1] - gains[below]) * (place - below));
  });
}

// Fades the end of the wave into the stretch that it most resembles, and returns the frame after
// that stretch: playing on from there is seamless.
function closeLoop(wave, earliestSeconds) {
  const length = frames(CROSSFADE);
  const tail = wave.length - length;
  const tailPower = dot(wave, tail, tail, length);
  const likeness = from =>
    dot(wave, from, tail, length) / Math.sqrt(dot(wave, from, from, length) * tailPower);
  const best = series(frames(earliestSeconds), frames(earliestSeconds + 0.2), 1)
    .map(from => ({from, likeness: likeness(from)}))
    .reduce((a, b) => (b.likeness > a.likeness ? b : a));
  for (let index = 0; index < length; index++) {
    const rising = Math.sin((Math.PI * (index + 1)) / (2 * length)) ** 2;
    const falling = 1 - rising;
    const power = rising ** 2 + falling ** 2 + 2 * rising * falling * best.likeness;
    const mix = falling * wave[tail + index] + rising * wave[best.from + index];
    wave[tail + index] = mix / Math.sqrt(power);
  }
  return best.from + length;
}

const scaled = (wave, gain) => wave.map(value => value * gain);

function struck(program, note, velocity) {
  const wave = shapeDecay(record(program, note, velocity));
  return {
    pitch: measurePitch(wave.subarray(0, frames(1)), note),
    loopFrame: closeLoop(wave, LEVEL_FROM),
    wave: scaled(wave, LOUDNESS / rms(wave, 0, 0.3)),
  };
}

// Cut from after the swell, so that the sampler's attack puts the chord on the beat.
function sustained(program, note) {
  const wave = record(program, note, 80).slice(frames(0.5), frames(0.5 + SECONDS));
  return {
    pitch: measurePitch(wave, note),
    loopFrame: closeLoop(wave, 0),
    wave: scaled(wave, LOUDNESS / rms(wave, 0, SECONDS)),
  };
}

function click(program, note) {
  const wave = record(program, note, 100)
    .slice(0, frames(0.125))
    .map((value, index, {length}) => value * (1 - index / length));
  return {pitch: note, wave: scaled(wave, 0.5 / peak(wave))};
}

// Programs are General MIDI, from 0. The notes cover C2–C7, each stretched a little either way.
const INSTRUMENTS = {
  piano: {notes: series(37, 97, 4), render: note => struck(0, note, 84)},
  pad: {notes: series(39, 93, 6), render: note => sustained(50, note)},
  electricPiano: {notes: series(37, 97, 4), render: note => struck(4, note, 100)},
  click: {notes: [72], render: note => click(115, note)},
};

function writeFlac(file, wave) {
  if (peak(wave) >= 1) throw new Error(`${file} would clip`);
  const input = Int16Array.from(wave, value => Math.round(value * 32767));
  const format = `--endian=little --sign=signed --channels=1 --bps=16 --sample-rate=${RATE}`;
  const options = `-s -8 --no-padding --no-seektable --force-raw-format ${format}`;
  execFileSync('flac', [...options.split(' '), '-o', file, '-'], {input});
}

rmSync(OUTPUT, {recursive: true, force: true});
mkdirSync(OUTPUT, {recursive: true});
const imports = [];
const tables = Object.entries(INSTRUMENTS).map(([sound, {notes, render}]) => {
  const rows = notes.map(note => {
    const name = `${sound}${note}`;
    const {wave, pitch, loopFrame} = render(note);
    writeFlac(`${OUTPUT}/${name}.flac`, wave);
    imports.push(`import ${name} from './${name}.flac';`);
    const loop = loopFrame ? `, loopFrame: ${loopFrame}` : '';
    return `    {asset: ${name}, pitch: ${pitch}${loop}},\n`;
  });
  return `  ${sound}: [\n${rows.join('')}  ],\n`;
});

writeFileSync(
  `${OUTPUT}/samples.js`,
  `// Written by scripts/render-samples.mjs.
${imports.join('\n')}

export const SAMPLE_RATE = ${RATE};
export const LEVEL_FROM = ${LEVEL_FROM};

// \`pitch\` is the measured MIDI pitch. A sample loops from \`loopFrame\` to its end.
export const SAMPLES = {
${tables.join('')}};
`,
);
execFileSync('npx', ['prettier', '--write', `${OUTPUT}/samples.js`]);
