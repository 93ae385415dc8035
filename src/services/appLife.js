import {AppState} from 'react-native';

// Calls `onLeave` whenever the system might end the app next. That includes iOS's 'inactive',
// since the app switcher can end an app that never reached the background.
export function watchAppLife({onLeave}) {
  AppState.addEventListener('change', state => {
    if (state !== 'active') onLeave();
  });
}
