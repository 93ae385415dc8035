import {router, useFocusEffect, useLocalSearchParams} from 'expo-router';
import {useCallback, useLayoutEffect, useState} from 'react';
import {Platform} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {restoreInputs, selectChosenText} from '~/redux/generator';

// A new address renders the navigator again, so it waits until the user pauses.
const PAUSE_MS = 1000;

// Keeps the Generator's inputs in the route's ?inputs=, where a browser's reload finds them.
export function useInputsInAddress() {
  const dispatch = useDispatch();
  const {inputs: written = '{}'} = useLocalSearchParams();
  const chosen = useSelector(selectChosenText);

  const [atOpening] = useState(written);
  useLayoutEffect(() => void dispatch(restoreInputs(atOpening)), [atOpening, dispatch]);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'web' || chosen === written) return undefined;
      const timer = setTimeout(() => router.setParams({inputs: chosen}), PAUSE_MS);
      return () => clearTimeout(timer);
    }, [chosen, written]),
  );
}
