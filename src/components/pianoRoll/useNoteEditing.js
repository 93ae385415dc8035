import {useState} from 'react';
import {fitNote, newNote, noteAt, putNote, removeNote} from '~/music/editing/melodyEdits';

// The edits that touch and keyboard share. New notes take the length that was last set.
export function useNoteEditing({melody, bars, onChange, onSound}) {
  const [lastBeats, setLastBeats] = useState(1);
  // The note being dragged, which joins the melody as one edit when it is let go.
  const [draft, setDraft] = useState(null);
  const tune = {melody, bars};

  function draw(cell) {
    onSound(cell.pitch);
    return newNote(tune, cell, lastBeats);
  }

  function toggle(cell) {
    const note = noteAt(melody, cell);
    onChange(note ? removeNote(melody, note) : putNote(melody, draw(cell)));
  }

  function preview(note, beats) {
    const fitted = fitNote(tune, note, beats);
    setDraft(shown => (shown?.durationBeats === fitted.durationBeats ? shown : fitted));
  }

  function setLength(note, beats) {
    const fitted = fitNote(tune, note, beats);
    if (melody.includes(note) && fitted.durationBeats === note.durationBeats) return;
    setLastBeats(fitted.durationBeats);
    onChange(putNote(melody, fitted));
  }

  return {
    notes: draft ? putNote(melody, draft) : melody,
    draft,
    draw,
    toggle,
    preview,
    endPreview: () => setDraft(null),
    setLength,
  };
}
