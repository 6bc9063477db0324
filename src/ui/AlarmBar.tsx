import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { useFrame } from '../hooks/useFrame';
import { usePalette } from '../theme/context';
import { space, touch } from '../theme/tokens';
import { Button } from './Button';
import { Fill, Row } from './Row';
import { Text } from './Text';

interface Props {
  title: string;
  detail: string;
  /** It no longer rings, but its cause holds. */
  muted?: boolean;
  action?: Pick<ComponentProps<typeof Button>, 'label' | 'icon' | 'onPress'> | false;
}

/** What is wrong, and the one thing to do about it. */
export function AlarmBar({ title, detail, muted, action }: Props) {
  const { danger, dangerWash } = usePalette();
  const paddingVertical = useFrame().short ? space.xs : space.sm;
  const ink = muted ? 'danger' : 'onFill';
  const bar = {
    backgroundColor: muted ? dangerWash : danger,
    paddingVertical,
    minHeight: touch.main + 2 * paddingVertical,
  };
  return (
    <Row gap="md" testID="alarm-bar" style={[styles.bar, bar]}>
      <Fill>
        <Text kind="title" colour={ink} allowFontScaling={false}>
          {title}
        </Text>
        <Text kind="small" colour={ink} maxFontSizeMultiplier={1.3}>
          {detail}
        </Text>
      </Fill>
      {action && <Button kind="plain" {...action} style={styles.button} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.md },
  button: { maxWidth: '50%' },
});
