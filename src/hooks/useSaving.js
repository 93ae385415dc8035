import {useCallback} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {flushSaves, selectSaveFailed} from '~/redux/autosave';

export function useSaving() {
  const dispatch = useDispatch();
  const saveNow = useCallback(() => dispatch(flushSaves()), [dispatch]);
  return {failed: useSelector(selectSaveFailed), saveNow};
}
