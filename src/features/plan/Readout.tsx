import { StyleSheet } from 'react-native';

import { space, type } from '../../theme/tokens';
import { Fill, Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

/** A mark's name that is longer than this would crowd out everything else at full size. */
const LONGEST_LARGE = 9;

interface Props {
  /** Left out while the keyboard takes the room. */
  label?: string;
  value: string;
  beside?: string;
  under?: string;
  size: 'hero' | 'figure' | 'title';
}

/** One large figure of the answer. */
export function Readout({ label, value, beside, under, size }: Props) {
  const isHero = size === 'hero';
  return (
    <Fill>
      {label !== undefined && (
        <Text kind="label" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      )}
      <Row wrap align="baseline" style={[styles.figure, { minHeight: type[size].lineHeight }]}>
        <Text kind={value.length > LONGEST_LARGE ? 'heading' : size} numberOfLines={2}>
          {value}
        </Text>
        {beside !== undefined && (
          <Text kind={isHero ? 'heading' : 'strong'} colour="muted" maxFontSizeMultiplier={1.3}>
            {beside}
          </Text>
        )}
      </Row>
      {under !== undefined && (
        <Text kind={isHero ? 'strong' : 'small'} numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {under}
        </Text>
      )}
    </Fill>
  );
}

const styles = StyleSheet.create({ figure: { rowGap: 0, columnGap: space.xs + 2 } });
