import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { useSettings } from '../hooks/useApp';
import { PaletteContext } from '../theme/context';
import { navigationTheme, paperTheme } from '../theme/libraries';
import { PALETTES } from '../theme/palettes';

/** Light and dark follow the system; night is the skipper's choice. */
export function Themed({ children }: { children: ReactNode }) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const name = useSettings((settings) => settings.night) ? 'night' : system;
  const themes = useMemo(() => ({ paper: paperTheme(name), navigation: navigationTheme(name) }), [name]);
  // It shows behind the keyboard, and while the phone turns.
  useEffect(() => void setBackgroundColorAsync(PALETTES[name].page), [name]);

  return (
    <PaletteContext value={PALETTES[name]}>
      {/* The system's clock and icons cannot be made red. */}
      <StatusBar style={name === 'light' ? 'dark' : 'light'} hidden={name === 'night'} />
      <ThemeProvider theme={themes.paper}>
        <NavigationContainer theme={themes.navigation} documentTitle={{ enabled: false }}>
          {children}
        </NavigationContainer>
      </ThemeProvider>
    </PaletteContext>
  );
}
