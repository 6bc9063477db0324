import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../i18n';
import { usePalette } from '../theme/context';
import type { Tone } from '../theme/palettes';
import { radius, space } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Fill, Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const TONE_ICONS: Record<Tone, IconName> = {
  accent: 'information-outline',
  good: 'check-circle',
  warn: 'alert',
  danger: 'alert-octagon',
};

interface Props {
  tone: Tone;
  text: string;
  icon?: IconName;
  /** For a pinned footer, where room is short. */
  small?: boolean;
  onDismiss?: () => void;
  /** What to do about it. */
  children?: ReactNode;
}

export function Note({ tone, text, icon, small, onDismiss, children }: Props) {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.note,
        small && styles.small,
        { backgroundColor: palette[`${tone}Wash`], borderColor: `${palette[tone]}66` },
      ]}
    >
      <Row gap="md">
        <Icon name={icon ?? TONE_ICONS[tone]} colour={tone} />
        <Fill>
          <Text
            kind={small ? 'caption' : 'body'}
            colour="text"
            role={tone === 'danger' ? 'alert' : undefined}
          >
            {text}
          </Text>
        </Fill>
        {onDismiss && (
          <Touchable aria-label={t('common.dismiss')} onPress={onDismiss} style={styles.dismiss}>
            <Icon name="close" />
          </Touchable>
        )}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: space.sm, padding: space.md, borderWidth: 1, borderRadius: radius.sm },
  small: { paddingVertical: space.xs },
  dismiss: { alignItems: 'center', justifyContent: 'center', margin: -space.md, borderRadius: radius.sm },
});
