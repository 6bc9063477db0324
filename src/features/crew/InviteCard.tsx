import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useFrame } from '../../hooks/useFrame';
import { t } from '../../i18n';
import { spacedCode, type Credentials } from '../../lib/crew/code';
import { usePalette } from '../../theme/context';
import { PALETTES } from '../../theme/palettes';
import { radius, space } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { QrCode } from '../../ui/QrCode';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

/** The smaller fits whole between the sheet's head and foot on a short screen. */
const QR_SIZES = { usual: 228, small: 183 };

function InviteCode({ invite }: { invite: string | null }) {
  const palette = usePalette();
  const size = QR_SIZES[useFrame().short ? 'small' : 'usual'];
  // A scanner needs four clear modules all round.
  const box = [styles.qr, { width: size + 2 * space.lg }];
  // Many scanners cannot read light modules on a dark ground.
  const [dark, light] =
    palette === PALETTES.light ? [palette.text, palette.card] : [palette.page, palette.text];
  if (invite === null)
    return <ActivityIndicator aria-label={t('crew.share.sealing')} color={palette.accent} style={box} />;
  return (
    <View accessible role="img" aria-label={t('crew.share.qr')} style={[box, { backgroundColor: light }]}>
      <QrCode text={invite} size={size} ink={dark} />
    </View>
  );
}

/** The code and passphrase, large enough to read aloud across a cockpit, and the invite to scan. */
export function InviteCard({ code, words, invite }: Credentials & { invite: string | null }) {
  return (
    <Card>
      <Row wrap gap="md" align="flex-start" style={styles.halves}>
        <View style={styles.scanned}>
          <InviteCode invite={invite} />
          <Text kind="caption" style={styles.centred}>
            {t('crew.share.scan')}
          </Text>
        </View>
        <View style={styles.spoken}>
          <View>
            <Text kind="label">{t('crew.join.code')}</Text>
            <Text kind="figure" testID="code" style={styles.code}>
              {spacedCode(code)}
            </Text>
          </View>
          <View>
            <Text kind="label">{t('crew.join.passphrase')}</Text>
            <Text kind="title" testID="passphrase">
              {[words.slice(0, 3), words.slice(3)].map((line) => line.join('  ')).join('\n')}
            </Text>
          </View>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  halves: { justifyContent: 'center' },
  spoken: { flexGrow: 1, flexShrink: 1, flexBasis: 280, gap: space.sm },
  code: { letterSpacing: 3 },
  scanned: { maxWidth: '100%', alignItems: 'center', gap: space.xs },
  qr: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
  centred: { textAlign: 'center' },
});
