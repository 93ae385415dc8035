import {Stack} from 'expo-router';
import {StatusBar} from 'expo-status-bar';
import {Platform} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {MenuProvider} from 'react-native-popup-menu';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import styled from 'styled-components/native';
import {colors} from '~/common/theme';
import {SheetHost} from '~/components/basics/SheetHost';
import {Toasts} from '~/components/basics/Toasts';
import {useStartUp} from '~/hooks/useStartUp';
import {createAppStore} from '~/redux/store';
import {CrashGuard} from './CrashGuard';
import {ProgressBar} from './ProgressBar';
import {SaveBanner} from './SaveBanner';

const store = createAppStore();

const SCREENS = {headerShown: false, contentStyle: {backgroundColor: colors.page}};
const SHEET = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: {backgroundColor: 'transparent'},
};

// On Android, gestures pass through a view that has no colour at all.
const MENU_BACKDROP = Platform.select({android: {opacity: 1, backgroundColor: '#00000001'}});

const guarded = ({children}) => <CrashGuard>{children}</CrashGuard>;

export function Root() {
  return (
    <Provider store={store}>
      <App />
    </Provider>
  );
}

function App() {
  const {isReady, language} = useStartUp();
  const {top, bottom, left, right} = useSafeAreaInsets();
  const safeArea = {paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right};
  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <StatusBar style="dark" />
      <SheetHost>
        <MenuProvider backHandler customStyles={{safeArea, backdrop: MENU_BACKDROP}}>
          <Screen lang={language} style={{paddingTop: top}}>
            <SaveBanner />
            <Stack screenOptions={SCREENS} screenLayout={guarded}>
              <Stack.Screen name="index" />
              <Stack.Screen name="export" options={SHEET} />
            </Stack>
          </Screen>
        </MenuProvider>
      </SheetHost>
      <ProgressBar top={top} />
      <Toasts />
    </GestureHandlerRootView>
  );
}

const Screen = styled.View`
  flex: 1;
  background-color: ${colors.page};
`;
