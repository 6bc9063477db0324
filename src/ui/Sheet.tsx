import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../i18n';
import { usePalette } from '../theme/context';
import { radius, READABLE, WIDE } from '../theme/tokens';
import { IconButton } from './IconButton';
import { PageBody, PageFoot, PageHead } from './Page';

export const CloseSheetContext = createContext<() => void>(() => undefined);

interface Props {
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  /** Takes more than a readable width, to hold two columns. */
  broad?: boolean;
  children: ReactNode;
}

/** The frame of a bottom sheet. Open one with `useOpenSheet`. */
export function Sheet({ title, subtitle, footer, broad, children }: Props) {
  const { page, border } = usePalette();
  const paddingBottom = useSafeAreaInsets().bottom;
  const close = <IconButton icon="close" label={t('common.close')} onPress={use(CloseSheetContext)} />;
  return (
    <View
      role="dialog"
      aria-label={title}
      style={[
        styles.sheet,
        broad && { maxWidth: WIDE },
        { backgroundColor: page, borderColor: border, paddingBottom },
      ]}
    >
      <PageHead title={title} subtitle={subtitle} end={close} />
      <PageBody>{children}</PageBody>
      <PageFoot>{footer}</PageFoot>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: READABLE,
    maxHeight: '98%',
    alignSelf: 'center',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
});
