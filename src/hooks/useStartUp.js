import {useFonts} from 'expo-font';
import {useEffect, useLayoutEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {deviceLanguage, i18n} from '~/common/i18n';
import {fonts} from '~/common/theme';
import {loadLibrary, selectLibraryStatus} from '~/redux/library';
import {selectSettings} from '~/redux/settings';
import {player} from '~/services/audio/player';
import {clearOldFiles} from '~/services/files/files';
import {hideSplash} from '~/services/splash';

const FONT_FILES = {
  [fonts.regular]: require('@expo-google-fonts/rubik/400Regular/Rubik_400Regular.ttf'),
  [fonts.medium]: require('@expo-google-fonts/rubik/500Medium/Rubik_500Medium.ttf'),
  [fonts.symbols]: require('~/assets/fonts/ChordSymbols.ttf'),
};

export function useStartUp() {
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(loadLibrary());
  }, [dispatch]);

  const language = useSelector(state => selectSettings(state).locale) ?? deviceLanguage();
  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  // A font that fails leaves the system's in its place, which is no reason to stay closed.
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const hasRead = useSelector(state => selectLibraryStatus(state) !== 'loading');
  const [isReady, setReady] = useState(false);
  if (!isReady && hasRead && (fontsLoaded || fontError)) setReady(true);

  useEffect(() => {
    if (!isReady) return;
    hideSplash();
    player.preload();
    clearOldFiles();
  }, [isReady]);

  return {isReady, language};
}
