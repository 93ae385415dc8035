import {memo} from 'react';
import styled from 'styled-components/native';
import {colors} from '~/common/theme';
import {SIXTEENTH} from '~/music/limits';
import {GridLabel} from './Edges';
import {boxOf, STEP_WIDTH} from './geometry';

export const Notes = memo(function Notes({notes, draft, pitchNames}) {
  return notes.map(note => (
    <Note
      key={note.startBeat}
      {...boxOf(note)}
      name={note.durationBeats > SIXTEENTH ? pitchNames[note.pitch] : null}
      isHeld={note === draft}
    />
  ));
});

const Note = memo(function Note({name, isHeld, ...box}) {
  return (
    <Block testID="roll-note" style={box} $isHeld={isHeld}>
      {name && <GridLabel $onDark>{name}</GridLabel>}
      {box.width > 2 * STEP_WIDTH && <Grip />}
    </Block>
  );
});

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
