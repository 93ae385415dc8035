import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {memo} from 'react';
import {ScrollView} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import {useTranslation} from '~/common/i18n';
import {colors, radii} from '~/common/theme';
import {IconButton} from '../basics/IconButton';
import {Fill} from '../basics/Layout';
import {Slot} from '../basics/Slots';
import {tileHeight} from './laneLayout';
import {Carrier} from './LiftedTile';

export const ADD_WIDTH = 52;

// The `tiles` slot scrolls, under the `hint` and `lifted` slots.
export const LaneFrame = memo(function LaneFrame(props) {
  const {height, scale, gesture, fingerX, lockRef, onWidth, onAdd, ...scrollProps} = props;
  const {t} = useTranslation();
  return (
    <Frame style={{height}}>
      <Fill ref={lockRef} onLayout={event => onWidth(event.nativeEvent.layout.width)}>
        <GestureDetector gesture={gesture} touchAction="pan-x">
          <Fill collapsable={false}>
            <ScrollView
              testID="chord-lane"
              horizontal
              keyboardShouldPersistTaps="handled"
              scrollEventThrottle={16}
              {...scrollProps}>
              <Slot name="tiles" />
            </ScrollView>
          </Fill>
        </GestureDetector>
        <Slot name="hint" />
        <Carrier fingerX={fingerX} />
      </Fill>
      <Add
        icon={faPlus}
        color={colors.primaryDeep}
        label={t('editor.addChord')}
        onPress={onAdd}
        $scale={scale}
      />
    </Frame>
  );
});

const Frame = styled.View`
  flex-direction: row;
`;

const Add = styled(IconButton)`
  align-self: flex-end;
  width: ${ADD_WIDTH - 4}px;
  height: ${props => tileHeight(props.$scale)}px;
  margin-left: 4px;
  border-radius: ${radii.control}px;
  background-color: ${colors.primarySoft};
`;
