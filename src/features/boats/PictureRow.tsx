import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { Fill, Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface Props {
  picture: ReactNode;
  title: string;
  onPress: () => void;
  /** Lines under the title. */
  children: ReactNode;
}

export function PictureRow({ picture, title, onPress, children }: Props) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row gap="md">
        {picture}
        <Fill>
          <Text kind="heading">{title}</Text>
          {children}
        </Fill>
        <Icon name="chevron-right" colour="muted" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: space.lg, paddingVertical: space.md } });
