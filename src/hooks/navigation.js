import {router} from 'expo-router';
import {withProgress} from '~/common/progress';

// After a reload or a link there is no page behind this one, so Back leads to the Library.
export const goBack = withProgress(() =>
  router.canGoBack() ? router.back() : router.replace('/'),
);

// Goes to a route, for the project `id` if one is given.
export const openPage = withProgress((pathname, id) =>
  router.navigate({pathname, params: id && {id}}),
);
