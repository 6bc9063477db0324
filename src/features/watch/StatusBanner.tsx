import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFrame } from '../../hooks/useFrame';
import type { Status } from '../../lib/watch/status';
import { usePalette } from '../../theme/context';
import type { Colour } from '../../theme/palettes';
import { space } from '../../theme/tokens';
import { Icon, type IconName } from '../../ui/Icon';
import { Fill, Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

export interface Look {
  colour: Colour;
  icon: IconName;
  /** In night view every colour is red, so trouble is told by a solid fill. */
  filled: boolean;
}

export const STATUS_LOOKS: Record<Status, Look> = {
  SAFE: { colour: 'good', icon: 'check-circle', filled: false },
  CAUTION: { colour: 'warn', icon: 'alert-circle-outline', filled: true },
  'NO GPS': { colour: 'warn', icon: 'crosshairs-off', filled: true },
  SWING: { colour: 'danger', icon: 'alert-octagon', filled: true },
  DRAGGING: { colour: 'danger', icon: 'alert', filled: true },
};

interface Props {
  word: string;
  detail: string;
  look: Look;
  /** Buttons at the end. */
  children?: ReactNode;
}

export function StatusBanner({ word, detail, look: { colour, icon, filled }, children }: Props) {
  const palette = usePalette();
  const { narrow, short } = useFrame();
  const tight = narrow || short;
  const ink = filled ? 'onFill' : colour;
  return (
    <Row
      gap={narrow ? 'sm' : 'md'}
      style={[styles.banner, tight && styles.tight, filled && { backgroundColor: palette[colour] }]}
    >
      <Icon name={icon} size={tight ? 30 : 38} colour={ink} />
      <Fill>
        <Text
          testID="status"
          role="heading"
          kind={tight ? 'figure' : 'hero'}
          colour={ink}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {word}
        </Text>
        <Text
          kind="caption"
          colour={filled ? ink : 'muted'}
          numberOfLines={2}
          style={filled && styles.urgent}
        >
          {detail}
        </Text>
      </Fill>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingLeft: space.lg, paddingRight: space.md, paddingVertical: space.md },
  tight: { paddingLeft: space.md, paddingVertical: space.xs },
  urgent: { fontWeight: '700' },
});
