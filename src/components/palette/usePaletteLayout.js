import {useMemo} from 'react';
import {space} from '~/common/theme';
import {useScreenSize} from '~/common/useScreenSize';

export const PALETTE_WIDTH = 1040;
export const CHIP_GAP = 6;

const NAME_WIDTH = 112;
const NARROWEST_CHIP = 78;
const LARGEST_TEXT = 2;

// {nameWidth, chipWidth, scale}. With no `nameWidth`, a group's name stands above its chords.
export function usePaletteLayout() {
  const {width, gutter, isPhone, textScale} = useScreenSize();
  return useMemo(() => {
    const scale = Math.min(textScale, LARGEST_TEXT);
    const nameWidth = isPhone ? 0 : NAME_WIDTH * textScale;
    // The margin leaves room for a desktop browser's scrollbar.
    const room = Math.min(width, PALETTE_WIDTH) - 2 * gutter - nameWidth - space.phoneGutter;
    const columns = Math.floor((room + CHIP_GAP) / (NARROWEST_CHIP * scale + CHIP_GAP)) || 1;
    return {nameWidth, chipWidth: Math.floor((room + CHIP_GAP) / columns) - CHIP_GAP, scale};
  }, [gutter, isPhone, textScale, width]);
}
