import {Stack} from 'expo-router';
import {StatusBar} from 'expo-status-bar';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {MenuProvider} from 'react-native-popup-menu';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import styled from 'styled-components/native';
import {colors} from '~/common/theme';
import {Toasts} from '~/components/basics/Toasts';
import {useStartUp} from '~/hooks/useStartUp';
import {createAppStore} from '~/redux/store';
import {CrashGuard} from './CrashGuard';
import {SaveBanner} from './SaveBanner';

const store = createAppStore();

const SCREENS = {headerShown: false, contentStyle: {backgroundColor: colors.page}};
const SHEET = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: {backgroundColor: 'transparent'},
};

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
  const {top} = useSafeAreaInsets();
  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <StatusBar style="dark" />
      <MenuProvider backHandler>
        <Screen lang={language} style={{paddingTop: top}}>
          <SaveBanner />
          <Stack screenOptions={SCREENS} screenLayout={guarded}>
            <Stack.Screen name="index" />
            <Stack.Screen name="export" options={SHEET} />
          </Stack>
        </Screen>
      </MenuProvider>
      <Toasts />
    </GestureHandlerRootView>
  );
}

const Screen = styled.View`
  flex: 1;
  background-color: ${colors.page};
`;
