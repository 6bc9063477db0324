import { getStringAsync } from 'expo-clipboard';

import { t } from '../../i18n';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useInvite } from './useInvite';

export function PasteButton({ main, grows }: { main?: boolean; grows?: boolean }) {
  const takeInvite = useInvite();
  const paste = async () => takeInvite(await getStringAsync().catch(() => ''));
  return (
    <Button
      small={!main}
      kind={main ? 'primary' : 'outline'}
      icon="content-paste"
      label={t('crew.join.paste')}
      onPress={() => void paste()}
      style={grows && { flexGrow: 1 }}
    />
  );
}

/** The two ways in that need no typing. It gives up its picture when the form needs the room. */
export function ScanPrompt({ compact }: { compact: boolean }) {
  return compact ? (
    <Card>
      <Row wrap gap="md">
        <Row gap="md" style={{ flexGrow: 1, flexBasis: 240 }}>
          <Icon name="qrcode-scan" size={28} colour="accent" />
          <Text>{t('crew.join.scanBriefly')}</Text>
        </Row>
        <PasteButton grows />
      </Row>
    </Card>
  ) : (
    <EmptyState icon="qrcode-scan" title={t('crew.join.scan')} text={t('crew.join.live')}>
      <PasteButton />
    </EmptyState>
  );
}
