import { StyleSheet } from 'react-native';

import { usePalette } from '../theme/context';
import type { Tone } from '../theme/palettes';
import { radius, space } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  icon: IconName;
  text: string;
  /** What a screen reader says in place of the icon and text. */
  label?: string;
  /** Fills it, so that it stands out in night view too. */
  alert?: Tone;
}

/** A small status chip. */
export function Pill({ icon, text, label, alert }: Props) {
  const palette = usePalette();
  const ink = alert ? 'onFill' : 'text';
  return (
    <Row
      gap="xs"
      {...(label !== undefined && { accessible: true, role: 'img', 'aria-label': label })}
      style={[
        styles.pill,
        { backgroundColor: palette[alert ?? 'card'], borderColor: palette[alert ?? 'border'] },
      ]}
    >
      <Icon name={icon} size={15} colour={ink} />
      <Text kind="small" colour={ink} maxFontSizeMultiplier={1.3}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { minHeight: 30, paddingHorizontal: space.sm, borderWidth: 1, borderRadius: radius.round },
});
