import {router, useLocalSearchParams} from 'expo-router';
import {useCallback, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {startingInputs} from '~/music/inputs';
import {createProject, editProject, selectProject} from '~/redux/projects';
import {selectSettings} from '~/redux/settings';
import {useProject} from './useProject';

// useProject, with `edit(changes, options?)`. Without an ?id= the project is a draft that is
// stored once it has a note, so that backing out of a blank tune leaves nothing in the Library.
export function useMelodyProject() {
  const dispatch = useDispatch();
  const {id} = useLocalSearchParams();
  const opened = useProject({isOptional: true});
  const {defaultVoicing, defaultLength} = useSelector(selectSettings);
  const [draft, setDraft] = useState({
    ...startingInputs('harmonization'),
    kind: 'harmonization',
    voicing: defaultVoicing,
    bars: defaultLength,
    chords: [],
    melody: [],
  });
  // Stands in until the route has the new id.
  const [createdId, setCreatedId] = useState();
  const created = useSelector(state => selectProject(state, createdId));

  const edit = useCallback(
    (changes, options) => {
      let target = id ?? createdId;
      if (!target && changes.melody?.length > 0) {
        target = dispatch(createProject(draft));
        setCreatedId(target);
        router.setParams({id: target});
      }
      if (target) dispatch(editProject(target, changes, options));
      else setDraft({...draft, ...changes});
    },
    [createdId, dispatch, draft, id],
  );

  return {...opened, project: id ? opened.project : (created ?? draft), edit};
}
