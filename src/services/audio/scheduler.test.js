import fc from 'fast-check';
import {createRecordingPlayer, playableTimeline} from '../../../tests/support/recordingPlayer';
import {createScheduler} from './scheduler';
import {buildScore} from './score';

const [A, B, C, D] = [[57], [59], [60], [62]];
const bars = (...chords) => chords.map(notes => [notes, 4]);
const score = (chords, {sound = 'piano', loop = false, metronome = false, ...rest} = {}) =>
  buildScore(playableTimeline(chords, rest), {sound, loop, metronome});
const round = value => Math.round(value * 1e6) / 1e6;

// Times here are seconds from the first beat. At the default tempo a bar lasts two.
function start(firstScore) {
  let now = 100;
  const player = createRecordingPlayer(() => now);
  const scheduler = createScheduler(player, firstScore, now);
  scheduler.advance(now);
  const origin = player.calls[0].start;
  const heard = () =>
    player
      .heard()
      .map(call => ({...call, start: round(call.start - origin), end: round(call.end - origin)}))
      .sort((a, b) => a.start - b.start);
  return {
    heard,
    spans: () => heard().map(({notes, start, end}) => [notes, start, end]),
    runTo(time, step = 0.025) {
      while (now < origin + time) scheduler.advance((now = Math.min(now + step, origin + time)));
    },
    change: nextScore => scheduler.change(nextScore, now),
    stop: scheduler.stop,
    index: () => scheduler.chordIndexAt(now),
    isOver: () => scheduler.isOver(now),
  };
}

test('plays each chord once, end to end, and is then over', () => {
  const run = start(score(bars(A, B)));
  run.runTo(1.99);
  expect(run.index()).toBe(0);
  run.runTo(3.99);
  expect([run.index(), run.isOver()]).toEqual([1, false]);
  run.runTo(4.01);
  expect(run.isOver()).toBe(true);
  expect(run.spans()).toEqual([
    [A, 0, 2],
    [B, 2, 4],
  ]);
});

test('a loop has no gap and does not drift in an hour', () => {
  const run = start(score(bars(A, B), {loop: true, tempo: 97}));
  run.runTo(3600, 0.7);
  const onGrid = (_, bar) => [
    bar % 2 ? B : A,
    round((bar * 240) / 97),
    round(((bar + 1) * 240) / 97),
  ];
  expect(run.spans()).toEqual(Array.from({length: 1456}, onGrid));
});

test('the metronome accents the first beat of each bar', () => {
  const run = start(score(bars(A, B), {metronome: true}));
  run.runTo(4);
  const clicks = run.heard().filter(({sound}) => sound === 'click');
  expect(clicks.map(({start}) => start)).toEqual([0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5]);
  const [, plain] = clicks;
  const accents = clicks.filter(c => c.velocity > plain.velocity && c.notes[0] > plain.notes[0]);
  expect(accents.map(({start}) => start)).toEqual([0, 2]);
});

test('even the softest melody note is louder than the chords', () => {
  const timeline = playableTimeline(bars(A), {melody: [[[72], 1]]});
  timeline.melody[0].velocity = 1;
  const [chord, note] = buildScore(timeline, {sound: 'pad'}).cues;
  expect(note.velocity).toBeGreaterThan(chord.velocity);
});

describe('an edit during playback', () => {
  function edited(before, time, after, until = 10) {
    const run = start(before);
    run.runTo(time);
    run.change(after);
    run.runTo(until);
    return run;
  }

  test('replaces a chord that is about to sound', () => {
    expect(edited(score(bars(A, B)), 1.9, score(bars(A, C))).spans()).toEqual([
      [A, 0, 2],
      [C, 2, 4],
    ]);
  });

  test('lets the sounding chord ring on, and plays its replacement next time round', () => {
    const run = edited(score(bars(A), {loop: true}), 1, score(bars(C), {loop: true}), 2.5);
    expect(run.spans()).toEqual([
      [A, 0, 2],
      [C, 2, 4],
    ]);
  });

  test('lengthens the sounding chord', () => {
    expect(edited(score(bars(A, B)), 1.5, score([[A, 8], ...bars(B)])).spans()).toEqual([
      [A, 0, 4],
      [B, 4, 6],
    ]);
  });

  test('changes tempo from the playhead', () => {
    expect(edited(score(bars(A, B)), 0.97, score(bars(A, B), {tempo: 60})).spans()).toEqual([
      [A, 0, 3],
      [B, 3, 7],
    ]);
  });

  test('changes sound and adds the metronome from the next beat', () => {
    const after = score(bars(A, B), {sound: 'pad', metronome: true});
    const heard = edited(score(bars(A, B)), 1.2, after).heard();
    expect(heard.slice(0, 3).map(({sound, start}) => [sound, start])).toEqual([
      ['piano', 0],
      ['click', 1.5],
      ['pad', 2],
    ]);
  });

  test('turns the loop on at the last moment', () => {
    const run = edited(score(bars(A)), 1.96, score(bars(A), {loop: true}), 2.5);
    expect(run.heard().map(({start}) => start)).toEqual([0, 2]);
  });

  test('turns the loop off, and the pass is played to its end', () => {
    const run = edited(score(bars(A, B), {loop: true}), 7.5, score(bars(A, B)));
    expect(run.heard().map(({start}) => start)).toEqual([0, 2, 4, 6]);
    expect(run.isOver()).toBe(true);
  });

  test('restarts a loop on the next beat when it shrinks behind the playhead', () => {
    const before = score(bars(A, B, C, D), {loop: true});
    expect(
      edited(before, 4.17, score(bars(A), {loop: true}), 5)
        .spans()
        .slice(2),
    ).toEqual([
      [C, 4, 4.2],
      [A, 4.5, 6.5],
    ]);
  });

  test('ends playback that shrinks behind the playhead', () => {
    const run = edited(score(bars(A, B, C)), 4.17, score(bars(A)), 4.2);
    expect([run.isOver(), run.spans().at(-1)]).toEqual([true, [C, 4, 4.2]]);
  });

  test('never doubles or drops a chord, whatever its timing and tempo', () => {
    const edit = fc.record({
      after: fc.oneof(fc.constantFrom(0, 0.47, 0.5, 2), fc.double({min: 0, max: 3, noNaN: true})),
      tempo: fc.oneof(fc.constant(120), fc.integer({min: 40, max: 240})),
      metronome: fc.boolean(),
    });
    const chords = [A, B, C, D].map((notes, index) => [notes, index % 2 ? 2 : 4]);
    const property = fc.property(fc.array(edit, {maxLength: 25}), edits => {
      const run = start(score(chords, {loop: true}));
      let time = 0;
      for (const {after, ...options} of edits) {
        run.runTo((time += after), 0.2);
        run.change(score(chords, {loop: true, ...options}));
      }
      run.runTo(time + 8, 0.2);
      const heard = run.heard().filter(({sound}) => sound === 'piano');
      expect(heard.at(-1).end).toBeGreaterThan(time + 8);
      expect(heard.map(({notes}) => notes)).toEqual(heard.map((_, at) => chords[at % 4][0]));
      const gaps = heard.slice(1).map((call, at) => Math.abs(call.start - heard[at].end));
      expect(Math.max(...gaps)).toBeLessThan(1e-5);
    });
    fc.assert(property, {seed: 5, numRuns: 300});
  });
});

describe('when JavaScript stalls', () => {
  const looped = score(bars(A, B, C, D), {loop: true, metronome: true});

  test('for under a second, nothing changes', () => {
    const [steady, stalling] = [start(looped), start(looped)];
    steady.runTo(20.2);
    stalling.runTo(20.2, 0.95);
    expect(stalling.heard()).toEqual(steady.heard());
  });

  test('for longer, it joins the chord now due, on the grid, with no burst of missed notes', () => {
    const run = start(looped);
    run.runTo(20.7, Infinity);
    const late = run.heard().filter(({start}) => start > 1);
    expect(late.map(({sound, start, end}) => [sound, start, end])).toEqual([
      ['piano', 20.73, 22],
      ['click', 21, 21.125],
      ['click', 21.5, 21.625],
    ]);
    expect(late[0].notes).toEqual(C);
  });
});

test('stop releases the sounding chord and takes back the rest', () => {
  const run = start(score(bars(A, B)));
  run.runTo(1.5);
  run.stop();
  expect(run.spans()).toEqual([[A, 0, 1.5]]);
});
