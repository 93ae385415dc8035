import {PHRASE_BARS} from '../limits.js';

const CADENCE_SLOTS = 2;
const DECEPTIVE_CHANCE = 0.3;

// By the number of phrases. A letter that comes again restates its phrase, with a new ending.
const FORMS = [['A'], ['AA', 'AA', 'AB'], ['AAB', 'ABA', 'ABA'], ['AABA', 'AABA', 'ABAC', 'ABAB']];

// The slots of each phrase. A tail too short for a cadence joins the phrase before it.
export function phraseLengths(slots, chordsPerBar) {
  const full = PHRASE_BARS * chordsPerBar;
  const lengths = [];
  let left = slots;
  for (; left >= full + CADENCE_SLOTS; left -= full) lengths.push(full);
  return [...lengths, left];
}

// [{length, ending: 'half' | 'deceptive' | 'final', restates: an earlier slot or -1, kept}], where
// the phrase opens with the `kept` chords from slot `restates` on.
export function planPhrases(lengths, random) {
  const forms = FORMS[lengths.length - 1];
  const form = forms[Math.floor(random() * forms.length)];
  return lengths.map((length, index) => {
    const original = form.indexOf(form[index]);
    const isLast = index === lengths.length - 1;
    // After a half cadence, a bare two-chord close would have to fall back from V.
    const isCramped = lengths[index + 1] === CADENCE_SLOTS;
    const open =
      random() < (isCramped ? 1 - DECEPTIVE_CHANCE : DECEPTIVE_CHANCE) ? 'deceptive' : 'half';
    return {
      length,
      ending: isLast ? 'final' : open,
      restates: original < index ? original * lengths[0] : -1,
      kept: Math.min(length - CADENCE_SLOTS, Math.ceil(lengths[0] * (0.3 + 0.4 * random()))),
    };
  });
}
