import {useFocusEffect} from 'expo-router';
import {useCallback, useEffect, useRef, useState} from 'react';
import {AppState} from 'react-native';
import {useSelector} from 'react-redux';
import {selectSettings} from '~/redux/settings';
import {watchInterruptions} from '~/services/audio/interruptions';
import {reportOutputFailure, reportOutputWorking} from '~/services/audio/outputNotice';
import {player} from '~/services/audio/player';
import {createTransport, STOPPED} from '~/services/audio/transport';

const selectSound = state => selectSettings(state).sound;

// Plays a memoised timeline. A new one takes over at the playhead, or from its top with
// `restartOnChange`. `soundingIndex` is the chord being heard, or null.
export function usePlayback(timeline, {restartOnChange = false} = {}) {
  const sound = useSelector(selectSound);
  const [status, setStatus] = useState(STOPPED);
  const [loop, setLoop] = useState(false);
  const [metronome, setMetronome] = useState(false);
  const [transport] = useState(() =>
    createTransport(player, {
      onChange: setStatus,
      onWorking: reportOutputWorking,
      onFailure: reportOutputFailure,
    }),
  );
  const piece = useRef(null);

  useEffect(() => {
    const fromTop = restartOnChange && piece.current?.timeline !== timeline;
    piece.current = {timeline, sound, loop, metronome};
    transport.update(piece.current, {fromTop});
  }, [transport, timeline, sound, loop, metronome, restartOnChange]);

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', state => {
        if (state === 'background') transport.stop();
      });
      const unwatch = watchInterruptions(transport.stop);
      return () => {
        subscription.remove();
        unwatch();
        transport.stop();
      };
    }, [transport]),
  );

  const togglePlay = useCallback(() => {
    transport.toggle(piece.current);
  }, [transport]);
  const toggleLoop = useCallback(() => setLoop(on => !on), []);
  const toggleMetronome = useCallback(() => setMetronome(on => !on), []);

  return {...status, togglePlay, loop, toggleLoop, metronome, toggleMetronome};
}
