import {router, useFocusEffect, useLocalSearchParams} from 'expo-router';
import {useCallback, useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {flushSaves} from '~/redux/autosave';
import {holdProject, openProject} from '~/redux/opening';
import {selectProject} from '~/redux/projects';

// The project of the route's ?id=. `failed` is false, or why it did not open: 'unread' (worth a
// retry), 'damaged' or 'newer'. A missing project leads to the Library, and so does a route
// without an id unless `isOptional`.
export function useProject({isOptional = false} = {}) {
  const dispatch = useDispatch();
  // A link that repeats ?id= gives a list.
  const id = useLocalSearchParams().id?.toString();
  const project = useSelector(state => selectProject(state, id));
  const [outcome, setOutcome] = useState(null);
  const problem = !project && outcome?.id === id && outcome?.problem;
  const needsReading = Boolean(id) && !project && !problem;
  const isMissing = id ? problem === 'missing' : !isOptional;

  useEffect(() => (id ? dispatch(holdProject(id)) : undefined), [dispatch, id]);

  useEffect(() => {
    if (!needsReading) return;
    dispatch(openProject(id)).then(
      reading => setOutcome({id, problem: reading.problem}),
      () => setOutcome({id, problem: 'unread'}),
    );
  }, [dispatch, id, needsReading]);

  useFocusEffect(useCallback(() => () => void dispatch(flushSaves()), [dispatch]));

  useFocusEffect(
    useCallback(() => {
      if (isMissing) router.dismissTo('/');
    }, [isMissing]),
  );

  const retry = useCallback(() => setOutcome(null), []);
  return {project, failed: (!isMissing && problem) || false, retry};
}
