import {memo} from 'react';
import styled from 'styled-components/native';
import {colors, fontSizes} from '~/common/theme';
import {Strong, Symbols} from '~/components/basics/Text';
import {degreeAt} from '~/music/theory/modes';
import {pitchClass} from '~/music/theory/pitch';
import {BAR_WIDTH, KEYS_WIDTH, PITCHES, ROW_HEIGHT, RULER_HEIGHT} from './geometry';

// Labels on the grid cannot grow past their rows.
export const GridLabel = styled(Symbols).attrs({maxFontSizeMultiplier: 1.3, numberOfLines: 1})`
  font-size: ${fontSizes.caption}px;
  color: ${props => (props.$onDark ? colors.onPrimary : colors.ink)};
`;

export const Keys = memo(function Keys({pitchNames}) {
  return PITCHES.map(pitch => <Key key={pitch} pitch={pitch} name={pitchNames[pitch]} />);
});

const Key = memo(function Key({pitch, name}) {
  const isBlack = !degreeAt('ionian', pitchClass(pitch));
  return (
    <KeyTop testID={`roll-key-${pitch}`} $isBlack={isBlack}>
      <GridLabel $onDark={isBlack}>{name}</GridLabel>
    </KeyTop>
  );
});

export const BarNumbers = memo(function BarNumbers({bars}) {
  return Array.from({length: bars}, (_, index) => (
    <Bar key={index} testID={`roll-bar-${index + 1}`} style={{left: index * BAR_WIDTH}}>
      <Strong maxFontSizeMultiplier={1.3}>{index + 1}</Strong>
    </Bar>
  ));
});

const KeyTop = styled.View`
  align-items: center;
  justify-content: center;
  width: ${KEYS_WIDTH}px;
  height: ${ROW_HEIGHT}px;
  border-top-width: 1px;
  border-color: ${colors.line};
  background-color: ${props => (props.$isBlack ? colors.text : colors.page)};
`;

const Bar = styled.View`
  position: absolute;
  justify-content: center;
  width: ${BAR_WIDTH}px;
  height: ${RULER_HEIGHT}px;
  padding-left: 8px;
  border-left-width: 1px;
  border-color: ${colors.textMuted};
`;
