import {createContext, use} from 'react';

const Fillings = createContext(null);

// Hands each prop to the <Slot> of that name in its child. The views around a slot then stay as
// they are when its filling changes, where passing it down as children would render them all.
export const Slots = ({children, ...fillings}) => <Fillings value={fillings}>{children}</Fillings>;

export const Slot = ({name}) => use(Fillings)[name];
