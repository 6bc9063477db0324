import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useApp } from '../hooks/useApp';
import { useLive } from '../hooks/useLive';
import { usePalette } from '../theme/context';
import { Fill } from './Row';
import { CloseSheetContext } from './Sheet';

/** Out of reach of screen readers and of the Tab key. Never flattened, or Android would rebuild what is in it. */
function covered(isCovered: boolean) {
  return { 'aria-hidden': isCovered, inert: isCovered, collapsable: false };
}

/**
 * Draws the open sheets over its children. They are plain views rather than a system modal, so that the Mute
 * bar stays in reach. A tap beside a sheet does nothing: on a moving boat it is seldom meant.
 */
export function SheetHost({ children }: { children: ReactNode }) {
  const { scrim } = usePalette();
  const sheets = useLive(useApp().overlays, (overlays) => overlays.sheets);
  const top = sheets.at(-1);

  useEffect(() => {
    if (top) Keyboard.dismiss();
  }, [top]);

  return (
    <Fill>
      <Fill {...covered(top !== undefined)}>{children}</Fill>
      {sheets.map((sheet) => (
        <View
          key={sheet.id}
          {...covered(sheet !== top)}
          style={[StyleSheet.absoluteFill, styles.scrim, { backgroundColor: scrim }]}
        >
          <CloseSheetContext value={sheet.close}>{sheet.content}</CloseSheetContext>
        </View>
      ))}
    </Fill>
  );
}

const styles = StyleSheet.create({ scrim: { justifyContent: 'flex-end' } });
