import { type ReactElement, useState } from 'react';
import { StatusBar } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { switcherScreen } from '../features/members/screens';
import { setupToken } from '../features/setup/link';
import type { Loader } from '../navigation/stack';
import { preferences } from '../platform/preferences';
import { useValue } from '../state/value';
import { useSession } from '../sync/session';
import { ThemeContext } from '../ui/theme';
import { THEMES } from '../ui/tokens';
import { Layer, Loaded } from './Layer';
import { RoleHome } from './RoleHome';
import { started } from './start';
import { WORKSPACES } from './workspaces';

const WELCOMED_KEY = 'welcomed';

const loadWelcome = (() => import('../features/onboarding/Welcome')) as Loader;
const loadSignIn: Loader = () => import('../features/auth/SignIn');
const loadSetUp: Loader = () => import('../features/setup/SetUp');

/** Whichever step stands between a person and their role's home. */
function Doorway(): ReactElement {
  const isSignedIn = useSession() !== undefined;
  const hasSetupLink = useValue(setupToken) !== undefined;
  const [isWelcomed, setWelcomed] = useState(() => preferences.get(WELCOMED_KEY) !== undefined);

  function onDone(): void {
    preferences.set(WELCOMED_KEY, 'yes');
    setWelcomed(true);
  }

  if (isSignedIn)
    return hasSetupLink ? <Loaded key="setup" load={loadSetUp} /> : <Loaded key="join" load={switcherScreen.load} />;
  return isWelcomed ? (
    <Loaded key="sign-in" load={loadSignIn} />
  ) : (
    <Loaded key="welcome" load={loadWelcome} props={{ onDone }} />
  );
}

export function App(): ReactElement {
  const isStarted = useValue(started);
  const membership = useSession()?.membership;
  const theme = membership ? WORKSPACES[membership.role].theme : THEMES.everyday;
  return (
    <SafeAreaProvider>
      <ThemeContext value={theme}>
        <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
        <SafeAreaView style={{ flex: 1, backgroundColor: theme.ground }}>
          {isStarted && (
            <Layer isShown key={membership?.id}>
              {membership ? <RoleHome membership={membership} /> : <Doorway />}
            </Layer>
          )}
        </SafeAreaView>
      </ThemeContext>
    </SafeAreaProvider>
  );
}
