import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Share } from 'react-native';

import { t } from '../../i18n';
import { Button } from '../../ui/Button';
import { Note } from '../../ui/Note';
import { Row } from '../../ui/Row';

export function InviteActions({ invite }: { invite: string | null }) {
  const [outcome, setOutcome] = useState<'copied' | 'notCopied' | 'notSent' | null>(null);
  const message = t('crew.share.message', { link: invite ?? '' });
  const send = () => Share.share({ message }).catch(() => setOutcome('notSent'));
  const copy = async () =>
    setOutcome((await setStringAsync(message).catch(() => false)) ? 'copied' : 'notCopied');
  const copied = outcome === 'copied';

  return (
    <>
      {outcome && !copied && <Note tone="warn" text={t(`crew.share.${outcome}`)} />}
      <Row align="stretch">
        <Button
          icon="send"
          label={t('crew.share.send')}
          disabled={!invite}
          onPress={() => void send()}
          style={{ flex: 4 }}
        />
        <Button
          kind="plain"
          icon={copied ? 'check' : 'content-copy'}
          label={t(copied ? 'crew.share.copied' : 'crew.share.copy')}
          disabled={!invite}
          onPress={() => void copy()}
          style={{ flex: 3 }}
        />
      </Row>
    </>
  );
}
