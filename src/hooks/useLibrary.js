import {useIsFocused} from 'expo-router';
import {useEffect, useMemo, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useTranslation} from '~/common/i18n';
import {withProgress} from '~/common/progress';
import {showToast} from '~/common/toast';
import {deleteProject, duplicateProject, loadLibrary, selectLibraryStatus} from '~/redux/library';
import {selectRows} from '~/redux/libraryState';
import {renameProject} from '~/redux/projects';
import {openPage} from './navigation';

// The Library stays mounted under the Editor, where following each edit would only slow it down.
// Gives null until the page has first been in front.
function useRowsWhileInFront() {
  const isFocused = useIsFocused();
  const current = useSelector(state => (isFocused ? selectRows(state) : null));
  const [shown, setShown] = useState(current);
  if (current && current !== shown) setShown(current);
  return shown;
}

const START = {
  newProgression: () => openPage('/generator'),
  newHarmonization: () => openPage('/melody'),
  openSettings: () => openPage('/settings'),
};

export function useLibrary() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const status = useSelector(selectLibraryStatus);
  const rows = useRowsWhileInFront();
  // {} at rest, {renaming: row} or {deleting: row} in a dialog, {failure} after storage refused.
  const [{renaming, deleting, failure}, setStage] = useState({});

  // A toast shown any sooner would belong to the dialog, and close with it.
  useEffect(() => {
    if (failure) showToast(failure.text, failure.detail);
  }, [failure]);

  const actions = useMemo(() => {
    const attempt = withProgress((thunk, failureKey) => {
      setStage({});
      dispatch(thunk).catch(() =>
        setStage({failure: {text: t(failureKey), detail: t('library.nothingChanged')}}),
      );
    });
    const ask = withProgress(setStage);
    return {
      ...START,
      open({id, kind, chordCount}) {
        const isBareTune = kind === 'harmonization' && chordCount === 0;
        openPage(isBareTune ? '/melody' : '/editor', id);
      },
      askToRename: row => ask({renaming: row}),
      askToDelete: row => ask({deleting: row}),
      cancel: () => setStage({}),
      rename: (row, name) => attempt(renameProject(row.id, name), 'library.renameFailed'),
      duplicate: row => attempt(duplicateProject(row.id), 'library.duplicateFailed'),
      remove: row => attempt(deleteProject(row.id), 'library.deleteFailed'),
      retry: () => dispatch(loadLibrary()),
    };
  }, [dispatch, t]);

  return {status, rows, renaming, deleting, actions};
}
