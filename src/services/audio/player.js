import {AppState} from 'react-native';
import {createPlayer} from './createPlayer';

export const player = createPlayer();

AppState.addEventListener('change', state => {
  if (state === 'background') player.sleep();
});
