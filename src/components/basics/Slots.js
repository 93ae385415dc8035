import {createContext, createElement, use} from 'react';

const contexts = {};
const contextOf = name => (contexts[name] ??= createContext(null));

// Hands each prop to the <Slot> of that name in its child. The views around a slot then stay as
// they are when its filling changes, where passing it down as children would render them all.
export const Slots = ({children, ...fillings}) =>
  Object.keys(fillings).reduce(
    (inner, name) => createElement(contextOf(name), {value: fillings[name]}, inner),
    children,
  );

export const Slot = ({name}) => use(contextOf(name));
