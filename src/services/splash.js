import * as SplashScreen from 'expo-splash-screen';

SplashScreen.preventAutoHideAsync();

export const hideSplash = () => SplashScreen.hide();
