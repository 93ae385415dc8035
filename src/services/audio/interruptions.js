import {createSignal} from '~/common/signal';

export const {subscribe: watchInterruptions, notify: interrupt} = createSignal();
