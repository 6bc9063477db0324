import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { usePalette } from '../theme/context';
import { radius, space, touch } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Fill } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Words {
  title: string;
  detail?: string;
  icon?: IconName;
}

interface Props extends Words, AccessibilityProps {
  onPress: () => void;
  /** In place of the chevron. */
  end?: ReactNode;
}

/** A row of a flush card that leads somewhere. Put Paper's `Divider` between rows. */
export function ListRow({ title, detail, icon, end, ...rest }: Props) {
  return (
    <Touchable style={styles.row} {...rest}>
      {icon && <Icon name={icon} colour="accent" size={24} />}
      <Fill>
        <Text kind="heading">{title}</Text>
        {detail !== undefined && <Text kind="caption">{detail}</Text>}
      </Fill>
      {end ?? <Icon name="chevron-right" colour="muted" />}
    </Touchable>
  );
}

/** The whole row is the switch. The platform's own is too small for a wet thumb, and grey in night view. */
export function SwitchRow({
  on,
  onChange,
  ...words
}: Words & { on: boolean; onChange: (on: boolean) => void }) {
  const { accent, edge, onFill, page } = usePalette();
  const toggle = (
    <View style={[styles.track, { backgroundColor: on ? accent : page, borderColor: on ? accent : edge }]}>
      <View style={[styles.thumb, { backgroundColor: on ? onFill : edge, marginLeft: on ? 22 : 3 }]} />
    </View>
  );
  return <ListRow {...words} role="switch" aria-checked={on} onPress={() => onChange(!on)} end={toggle} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: touch.main,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  track: { width: 50, height: 30, justifyContent: 'center', borderWidth: 2, borderRadius: radius.round },
  thumb: { width: 20, height: 20, borderRadius: radius.round },
});
