import styled from 'styled-components/native';
import {colors, space} from '~/common/theme';
import {drawSystem, stretchOf} from '~/music/notation/drawSystem';
import {systemTop} from '~/music/notation/layOutPage';

const INSET = 2;

// A band behind a chord, on each of the `shown` systems that holds part of it. The sounding chord's
// band has an outline and a bar along its top, so that the two differ in more than colour.
export function Highlight({page, shown, chord, isSounding}) {
  return shown.map(index => {
    const stretch = stretchOf(drawSystem(page, index), chord);
    if (!stretch) return null;
    const place = {
      left: page.left + stretch.left * page.scale,
      width: (stretch.right - stretch.left) * page.scale,
      top: systemTop(page, index) + INSET,
      height: page.systemHeight - 2 * INSET,
    };
    return isSounding ? (
      <SoundingBand key={index} testID="staff-sounding" style={place}>
        <Marker />
      </SoundingBand>
    ) : (
      <SelectedBand key={index} testID="staff-selected" style={place} />
    );
  });
}

const SelectedBand = styled.View`
  position: absolute;
  border-radius: ${space.tight}px;
  background-color: ${colors.primarySoft};
`;

const SoundingBand = styled(SelectedBand)`
  overflow: hidden;
  border: 1px solid ${colors.primary};
`;

const Marker = styled.View`
  height: 4px;
  background-color: ${colors.primary};
`;
