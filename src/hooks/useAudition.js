import {useCallback} from 'react';
import {useStore} from 'react-redux';
import {selectSettings} from '~/redux/settings';
import {reportOutputFailure, reportOutputWorking} from '~/services/audio/outputNotice';
import {player} from '~/services/audio/player';

const CHORD_SECONDS = 1.4;
const NOTE_SECONDS = 0.5;

// Shared by every caller, so that a tap in the Palette releases the chord tapped in the lane.
let ringing = null;
let latestRequest = 0;

async function audition(notes, sound) {
  const request = ++latestRequest;
  try {
    ringing?.stop();
    ringing = null;
    if (notes.length === 0) return;
    // Any wait here puts the sound behind the render that the same tap starts.
    if (!player.isReady(sound)) await player.prepare(sound);
    if (request !== latestRequest) return;
    ringing = player.play(notes, notes.length > 1 ? CHORD_SECONDS : NOTE_SECONDS, sound);
    reportOutputWorking();
  } catch (error) {
    reportOutputFailure(error);
  }
}

// Returns a stable function that sounds MIDI notes, by default with the sound chosen in Settings.
export function useAudition() {
  const store = useStore();
  return useCallback(
    (notes, sound = selectSettings(store.getState()).sound) => {
      audition(notes, sound);
    },
    [store],
  );
}
