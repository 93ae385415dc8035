/* global lab */
import {SOUNDS} from '../../src/services/audio/sounds';
import {expect, test} from './fixtures';
import {openSoundLab} from './soundModules';

const CLICK_BURST = 3;
const worst = values => Math.max(...values.map(Math.abs));
const spread = values => Math.max(...values) - Math.min(...values);

// FIGURES=1 prints what docs/sound.md quotes.
function figure(name, value) {
  if (process.env.FIGURES) console.log(`${name}: ${value.toFixed(2)}`);
  return expect(value, name);
}

test.beforeEach(({page}) => openSoundLab(page));

for (const sound of SOUNDS) {
  test(`${sound}: every note from C2 to C7 is in tune and evenly loud`, async ({page}) => {
    const notes = await page.evaluate(async sound => {
      const pitches = lab.range(36, 96);
      const {wave} = await lab.render(pitches.length * 3, player => {
        pitches.forEach((note, at) => player.play([note], 1.6, sound, at * 3));
      });
      return pitches.map((note, at) => ({
        ...lab.tuning(wave, at * 3, at * 3 + (sound === 'pad' ? 1.6 : 1), note),
        level: lab.decibels(wave, at * 3, at * 3 + (sound === 'pad' ? 1.6 : 0.3)),
      }));
    }, sound);
    figure(`${sound}, cents out`, worst(notes.map(({cents}) => cents))).toBeLessThan(6);
    figure(`${sound}, least share`, Math.min(...notes.map(n => n.share))).toBeGreaterThan(0.02);
    figure(`${sound}, dB spread`, spread(notes.map(({level}) => level))).toBeLessThan(3);
  });

  test(`${sound}: onsets stay within 1 ms of the grid for ten loops`, async ({page}) => {
    const errors = await page.evaluate(async sound => {
      const tempo = 97;
      const beat = 60 / tempo;
      // Short chords, so that each starts from silence.
      const timeline = lab.playableTimeline(
        [
          [[36, 55, 60, 64], 4],
          [[43, 71, 74, 89], 4],
        ],
        {tempo},
      );
      for (const chord of timeline.chords) chord.durationBeats = 1;
      const {wave, origin} = await lab.perform(80 * beat, timeline, {sound, loop: true});
      const grid = lab.range(0, 19).map(bar => origin + bar * 4 * beat);
      return grid.map(time => lab.onset(wave, time - 0.05, 1e-4) - time);
    }, sound);
    figure(`${sound}, onset ms`, worst(errors) * 1000).toBeLessThan(1);
  });

  test(`${sound}: loop points and releases do not click`, async ({page}) => {
    const {bursts, cutShort} = await page.evaluate(async sound => {
      const pitches = lab.range(36, 96);
      const {wave} = await lab.render(pitches.length * 8, player => {
        pitches.forEach((note, at) => player.play([note], at % 2 ? 6.5 : 4.1, sound, at * 8));
      });
      const length = wave.length / pitches.length;
      const notes = pitches.map((_, at) => wave.slice(at * length, (at + 1) * length));
      return {
        bursts: notes.map(note => lab.worstBurst(note, 0.3)),
        cutShort: lab.worstBurst(notes[24].fill(0, length / 2), 0.3),
      };
    }, sound);
    figure(`${sound}, burst`, worst(bursts)).toBeLessThan(CLICK_BURST);
    figure(`${sound}, burst of a note cut short`, cutShort).toBeGreaterThan(CLICK_BURST);
  });

  test(`${sound}: edits and Stop do not click, and Stop ends in silence`, async ({page}) => {
    const {burst, after} = await page.evaluate(async sound => {
      const chords = [
        [[48, 55, 64], 8],
        [[50, 57, 65], 4],
      ];
      const atTick = (now, {change, stop}) => {
        if (now < 2) change(lab.playableTimeline(chords, {tempo: 240 - 80 * now}));
        else stop();
      };
      const {wave} = await lab.perform(5, lab.playableTimeline(chords), {sound}, atTick);
      return {burst: lab.worstBurst(wave, 0.3), after: lab.decibels(wave, 3.2, 5)};
    }, sound);
    expect(burst).toBeLessThan(CLICK_BURST);
    expect(after).toBeLessThan(-120);
  });

  test(`${sound}: six-note chords, melody, metronome and taps do not clip`, async ({page}) => {
    const peak = await page.evaluate(async sound => {
      const ninth = root => [0, 12, 19, 22, 26, 28].map(step => root + step);
      const chords = lab.range(0, 47).map(at => [ninth(36 + ((at * 5) % 24)), 2]);
      const melody = lab.range(0, 383).map(at => [[60 + ((at * 7) % 25)], 0.25]);
      const timeline = lab.playableTimeline(chords, {tempo: 240, melody});
      for (const note of timeline.melody) note.velocity = 127;
      let [tap, ticks] = [null, 0];
      const atTick = (now, {player}) => {
        if (ticks++ % 5) return;
        tap?.stop();
        tap = player.play(ninth(36 + (ticks % 12)), 1.4, sound, now + 0.46);
      };
      return lab.peak((await lab.perform(25, timeline, {sound, metronome: true}, atTick)).wave);
    }, sound);
    figure(`${sound}, peak`, peak).toBeLessThan(0.95);
  });

  test(`${sound}: the melody is heard above the chords`, async ({page}) => {
    const margin = await page.evaluate(async sound => {
      const level = async timeline =>
        lab.decibels((await lab.perform(1, timeline, {sound})).wave, 0.1, 0.6);
      const chord = lab.playableTimeline([[[48, 55, 60, 64], 4]]);
      const tune = lab.playableTimeline([], {melody: [[[76], 4]]});
      return (await level(tune)) - (await level(chord));
    }, sound);
    figure(`${sound}, melody dB over the whole chord`, margin).toBeGreaterThan(0);
  });
}

const levelsOfLongestChord = (page, sound) =>
  page.evaluate(async sound => {
    const timeline = lab.playableTimeline([[[36, 55, 64, 71, 74], 16]], {tempo: 40});
    const {wave} = await lab.perform(25, timeline, {sound});
    return lab.range(0, 23).map(second => lab.decibels(wave, second + 0.06, second + 1.06));
  }, sound);

test('the pad sustains a 24 s chord', async ({page}) => {
  figure('pad, dB spread in 24 s', spread(await levelsOfLongestChord(page, 'pad'))).toBeLessThan(3);
});

for (const sound of ['piano', 'electricPiano']) {
  test(`${sound} fades gradually through a long chord`, async ({page}) => {
    const levels = await levelsOfLongestChord(page, sound);
    const falls = levels.slice(2).map((level, at) => levels[at + 1] - level);
    figure(`${sound}, dB down after 6 s`, levels[0] - levels[5]).toBeLessThan(25);
    expect(Math.min(...falls)).toBeGreaterThan(0);
    expect(Math.max(...falls)).toBeLessThan(5);
  });
}

test('a loop has no gap where it comes round', async ({page}) => {
  const levels = await page.evaluate(async () => {
    const timeline = lab.playableTimeline([[[48, 55, 64, 71], 4]]);
    const {wave} = await lab.perform(21, timeline, {sound: 'pad', loop: true});
    return lab.range(0.2, 20.8, 0.02).map(time => lab.decibels(wave, time, time + 0.02));
  });
  figure('pad loop, dB spread', spread(levels)).toBeLessThan(12);
});

test('the metronome is on the grid, with a louder first beat', async ({page}) => {
  const clicks = await page.evaluate(async () => {
    const timeline = {...lab.playableTimeline([]), totalBeats: 4};
    const options = {sound: 'piano', metronome: true, loop: true};
    const {wave, origin} = await lab.perform(20, timeline, options);
    return lab.range(origin, 19.9, 0.5).map(time => ({
      error: lab.onset(wave, time - 0.05, 1e-3) - time,
      level: lab.decibels(wave, time, time + 0.05),
    }));
  });
  expect(worst(clicks.map(({error}) => error))).toBeLessThan(0.001);
  const accented = clicks.map(({level}) => level > clicks[1].level + 3);
  expect(accented).toEqual(Array.from({length: 40}, (_, beat) => beat % 4 === 0));
});

test('after 400 notes, all have sounded and few are alive', async ({page}) => {
  const {rises, sources} = await page.evaluate(async () => {
    const melody = lab.range(0, 399).map(at => [[60 + (at % 24)], 1]);
    const timeline = lab.playableTimeline([], {tempo: 240, melody});
    for (const note of timeline.melody) note.durationBeats = 0.25;
    const {wave, origin, sources} = await lab.perform(101, timeline, {sound: 'piano'});
    const rise = time =>
      lab.decibels(wave, time, time + 0.05) - lab.decibels(wave, time - 0.05, time);
    return {rises: lab.range(0, 399).map(at => rise(origin + at / 4)), sources};
  });
  expect(rises.filter(rise => rise > 10)).toHaveLength(400);
  expect(sources).toMatchObject({made: 400, alive: 0});
  figure('most of 400 notes alive', sources.mostAlive).toBeLessThan(12);
});
