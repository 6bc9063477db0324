import { StyleSheet } from 'react-native';

import { usePalette } from '../theme/context';
import { space } from '../theme/tokens';
import { Button } from './Button';
import { Fill, Row } from './Row';
import { Text } from './Text';

interface Props {
  title: string;
  detail: string;
  action: string;
  onPress: () => void;
}

/** What is ringing, and the button that quiets it. */
export function AlarmBar({ title, detail, action, onPress }: Props) {
  return (
    <Row gap="md" style={[styles.bar, { backgroundColor: usePalette().danger }]}>
      <Fill>
        <Text kind="title" colour="onFill">
          {title}
        </Text>
        <Text kind="small" colour="onFill">
          {detail}
        </Text>
      </Fill>
      <Button kind="plain" icon="volume-off" label={action} onPress={onPress} style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: space.sm, paddingHorizontal: space.md },
  button: { maxWidth: '50%' },
});
