// Every length in this folder is in staff spaces. On a staff, y runs down from the top line, so
// the five lines are at 0 to 4.
export const MIDDLE_LINE = 2;
export const STAFF_HEIGHT = 4;

export const THICKNESS = {
  staffLine: 0.12,
  ledger: 0.16,
  stem: 0.13,
  beam: 0.5,
  barline: 0.16,
  finalBarline: 0.5,
  tie: 0.24,
};

export const NOTE = {
  stem: 3.5,
  // Long enough for the flag to clear the head.
  flaggedStem: 3.75,
  // Pointing away from the staff.
  shortStem: 3,
  beamedStem: 3.25,
  beamPitch: 0.75,
  steepestBeam: 1,
  beamHook: 1.1,
  ledgerOverhang: 0.33,
  dotGap: 0.4,
  accidentalGap: 0.2,
};

export const TIE = {
  // From the centre of the head, for a tie that passes over it and for one that starts beside it.
  overHead: 0.65,
  besideHead: 0.25,
  endGap: 0.18,
  lowestArch: 0.3,
  highestArch: 0.85,
};

// From the centre of a head to the far edge of its tie.
export const TIE_REACH = TIE.overHead + TIE.highestArch + THICKNESS.tie;

export const SPACING = {
  // The room that a sixteenth asks for; twice the length asks for √2 times as much.
  sixteenth: 2.1,
  // The share of that room which it can do with, to keep a phrase on one line.
  tightest: 0.8,
  afterBarline: 1.4,
  barlineToAccidental: 0.7,
  beforeBarline: 1,
  betweenNotes: 0.4,
  forTie: 1.3,
  betweenSymbols: 1.3,
  bandLead: 0.5,
};

export const OPENING = {
  brace: 1.6,
  braceGap: 0.35,
  beforeClef: 0.8,
  clef: 3.6,
  betweenSharps: 0.08,
  afterKey: 0.6,
  meter: 2.3,
};

export const VERTICAL = {
  // The least room above the top staff, between staves and below the bass staff. These hold most
  // music, so that an edit seldom moves the staves.
  above: 2,
  between: 6,
  below: 3,
  clearance: 0.6,
  symbolRow: 3,
  // From the highest ink up to the symbols' baseline, which leaves room for the tail of a j.
  symbolRise: 1,
  barNumberRise: 2.1,
};

export const TEXT_SIZE = {symbol: 2.1, barNumber: 1.4};
