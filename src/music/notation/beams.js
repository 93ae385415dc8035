const isShortNote = piece => piece.event !== null && piece.durationBeats < 1;

const areFourEighths = pieces =>
  pieces.length === 4 && pieces.every(piece => isShortNote(piece) && piece.durationBeats === 0.5);

// The runs of one bar's pieces (see splitIntoBars) that share a beam, each of two notes or more.
// A beam keeps within a beat, except that four eighths filling half a bar share one.
export function beamGroups(bar) {
  const groups = [];
  for (let index = 0; index < bar.length - 1;) {
    const beat = Math.floor(bar[index].startBeat);
    let end = index + 1;
    if (bar[index].startBeat % 2 === 0 && areFourEighths(bar.slice(index, index + 4))) {
      end = index + 4;
    } else if (isShortNote(bar[index])) {
      while (end < bar.length && isShortNote(bar[end]) && bar[end].startBeat < beat + 1) end++;
    }
    if (end - index > 1) groups.push(bar.slice(index, end));
    index = end;
  }
  return groups;
}

function joint(before, after) {
  if (before) return after ? 'continue' : 'end';
  return after ? 'begin' : null;
}

// For each note of a group, what its beams do there, outermost first. The words are MusicXML's:
// 'begin', 'continue', 'end', 'forward hook' and 'backward hook'.
export function beamJoints(group) {
  const isSixteenth = index => group[index]?.type === '16th';
  return group.map((piece, index) => {
    const outer = joint(index > 0, index < group.length - 1);
    if (!isSixteenth(index)) return [outer];
    const hook = outer === 'begin' ? 'forward hook' : 'backward hook';
    return [outer, joint(isSixteenth(index - 1), isSixteenth(index + 1)) ?? hook];
  });
}
