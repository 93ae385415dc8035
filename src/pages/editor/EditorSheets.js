import {NameDialog} from '~/components/NameDialog';
import {Palette} from '~/components/palette/Palette';
import {chordSymbol} from '~/music/theory/describe';
import {DurationSheet} from './DurationSheet';
import {SetupSheet} from './SetupSheet';

// Whatever lies over the Editor. Sheets stay below `clearTop`, so the lane remains in sight.
export function EditorSheets({project, editor, clearTop, hasSoundControls}) {
  const {sheet, actions, timeline, symbolStyle} = editor;
  const chord = timeline.chords[sheet.index];
  const onClose = actions.closeSheet;
  switch (sheet.name) {
    case 'palette':
      return (
        <Palette
          {...{project, symbolStyle, clearTop, onClose}}
          index={sheet.index}
          onHear={actions.hearInPlace}
          onCommit={actions.place}
        />
      );
    case 'duration':
      return (
        chord && (
          <DurationSheet
            symbol={chordSymbol(chord.spelling, symbolStyle)}
            beats={chord.durationBeats}
            onChange={actions.resize}
            onClose={onClose}
          />
        )
      );
    case 'setup':
      return <SetupSheet {...{project, actions, clearTop}} withSound={!hasSoundControls} />;
    default:
      return <NameDialog name={project.name} onSave={actions.rename} onCancel={onClose} />;
  }
}
