import { createContext, use, useEffect, useEffectEvent, type ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../i18n';
import { usePalette } from '../theme/context';
import { radius, READABLE } from '../theme/tokens';
import { IconButton } from './IconButton';
import { PageBody, PageFoot, PageHead } from './Page';

export const CloseSheetContext = createContext<() => void>(() => undefined);

interface Props {
  title: string;
  subtitle?: string;
  footer?: ReactNode;

  /** Asked before Close or Back goes ahead. */
  mayClose?: () => Promise<boolean>;
  children: ReactNode;
}

/** The frame of a bottom sheet. Open one with `useOpenSheet`. */
export function Sheet({ title, subtitle, footer, mayClose, children }: Props) {
  const { page, border } = usePalette();
  const paddingBottom = useSafeAreaInsets().bottom;
  const dismiss = use(CloseSheetContext);
  const leave = () => (mayClose ? void mayClose().then((may) => may && dismiss()) : dismiss());
  const close = <IconButton icon="close" label={t('common.close')} onPress={leave} />;

  const onBack = useEffectEvent(() => {
    leave();
    return true;
  });
  useEffect(() => {
    if (process.env.EXPO_OS !== 'android') return;
    // The newest listener is asked first, which is the top sheet's.
    const back = BackHandler.addEventListener('hardwareBackPress', () => onBack());
    return () => back.remove();
  }, []);

  return (
    <View
      role="dialog"
      aria-label={title}
      style={[styles.sheet, { backgroundColor: page, borderColor: border, paddingBottom }]}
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
