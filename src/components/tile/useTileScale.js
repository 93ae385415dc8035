import {useScreenSize} from '~/common/useScreenSize';

// A tile's symbol is large already, and taller tiles would crowd out the staff.
const LARGEST = 1.5;

// How much tiles grow with the user's text size.
export const useTileScale = () => Math.min(useScreenSize().textScale, LARGEST);
