import {memo, useCallback} from 'react';
import styled from 'styled-components/native';
import {useTranslation} from '~/common/i18n';
import {OverflowMenu} from '../basics/OverflowMenu';
import {SlidingView} from '../basics/SlidingView';
import {ChordTile} from '../tile/ChordTile';
import {TILE_GAP, tileHeight} from './laneLayout';

const PLACE = {position: 'absolute', bottom: 0};
const MAKING_ROOM = {transitionProperty: 'transform', transitionDuration: '140ms'};

// `shift` is null except during a drag.
export const LaneTile = memo(function LaneTile(props) {
  const {id, left, width, shift, isLifted, onPress, menuItemsOf, ...face} = props;
  const {t} = useTranslation();
  const press = useCallback(() => onPress(id), [id, onPress]);
  const getItems = useCallback(() => menuItemsOf(id), [id, menuItemsOf]);
  const place = {
    left,
    width: width - TILE_GAP,
    height: tileHeight(face.scale),
    opacity: isLifted ? 0.3 : 1,
  };
  const aside = shift !== null && [MAKING_ROOM, {transform: [{translateX: shift}]}];
  return (
    <SlidingView testID="chord-tile" style={[PLACE, place, aside]}>
      <ChordTile {...face} width={place.width} onPress={press} />
      <Menu label={t('editor.chordMenu', {symbol: face.symbol})} getItems={getItems} />
    </SlidingView>
  );
});

const Menu = memo(styled(OverflowMenu)`
  position: absolute;
  right: 0;
  bottom: 0;
`);
