import {router} from 'expo-router';

// After a reload or a link there is no page behind this one, so Back leads to the Library.
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));
