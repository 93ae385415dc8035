import {useDispatch, useSelector} from 'react-redux';
import {changeSettings, selectSettings} from '~/redux/settings';
import {SOUNDS} from '~/services/audio/sounds';
import {useAudition} from './useAudition';

const C_MAJOR_SEVENTH = [48, 60, 64, 67, 71];

export function useSettings() {
  const dispatch = useDispatch();
  const audition = useAudition();
  const settings = useSelector(selectSettings);
  const change = patch => dispatch(changeSettings(patch));

  function chooseSound(sound) {
    change({sound});
    audition(C_MAJOR_SEVENTH, sound);
  }

  return {settings, sounds: SOUNDS, change, chooseSound};
}
