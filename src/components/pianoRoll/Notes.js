import {memo} from 'react';
import styled from 'styled-components/native';
import {colors} from '~/common/theme';
import {BEATS_PER_BAR, SIXTEENTH} from '~/music/limits';
import {GridLabel} from './Edges';
import {boxOf, STEP_WIDTH} from './geometry';

// Grouped by bar, so that an edit draws and lays out one bar's notes, and not the whole tune's.
export function Notes({notes, draft, pitchNames}) {
  const byBar = [];
  for (const note of notes) (byBar[Math.floor(note.startBeat / BEATS_PER_BAR)] ??= []).push(note);
  return byBar.map((inBar, bar) => (
    <Bar key={bar} notes={inBar} draft={inBar.includes(draft) && draft} pitchNames={pitchNames} />
  ));
}

const isSameBar = (was, now) =>
  was.draft === now.draft &&
  was.pitchNames === now.pitchNames &&
  was.notes.length === now.notes.length &&
  was.notes.every((note, index) => note === now.notes[index]);

const Bar = memo(function Bar({notes, draft, pitchNames}) {
  return (
    <Group>
      {notes.map(note => (
        <Note
          key={note.startBeat}
          {...boxOf(note)}
          name={note.durationBeats > SIXTEENTH ? pitchNames[note.pitch] : null}
          isHeld={note === draft}
        />
      ))}
    </Group>
  );
}, isSameBar);

const Note = memo(function Note({name, isHeld, ...box}) {
  return (
    <Block testID="roll-note" style={box} $isHeld={isHeld}>
      {name && <GridLabel $onDark>{name}</GridLabel>}
      {box.width > 2 * STEP_WIDTH && <Grip />}
    </Block>
  );
});

const Group = styled.View`
  position: absolute;
`;

const Block = styled.View`
  position: absolute;
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  padding-left: 5px;
  border: 1px solid ${colors.page};
  border-radius: 8px;
  background-color: ${props => (props.$isHeld ? colors.ink : colors.primaryStrong)};
`;

const Grip = styled.View`
  width: 3px;
  height: 16px;
  margin-right: 6px;
  border-radius: 2px;
  background-color: ${colors.primarySoft};
`;
