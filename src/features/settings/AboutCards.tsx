import Constants from 'expo-constants';

import { useOpenSheet } from '../../hooks/useApp';
import { t } from '../../i18n';
import { space } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

function PrivacySheet() {
  return (
    <Sheet title={t('settings.privacy.title')} subtitle={t('settings.privacy.summary')}>
      {(['phone', 'sharing', 'map'] as const).map((topic) => (
        <Card key={topic} label={t(`settings.privacy.${topic}.title`)}>
          <Text>{t(`settings.privacy.${topic}.text`)}</Text>
        </Card>
      ))}
    </Sheet>
  );
}

export function AboutCards() {
  const openSheet = useOpenSheet();
  return (
    <>
      <Card label={t('settings.estimates.title')}>
        <Text>{t('settings.estimates.text')}</Text>
      </Card>
      <Card flush>
        <ListRow
          icon="shield-lock-outline"
          title={t('settings.privacy.title')}
          detail={t('settings.privacy.summary')}
          onPress={() => void openSheet(() => <PrivacySheet />)}
        />
      </Card>
      <Text kind="caption" style={{ textAlign: 'center', paddingTop: space.sm }}>
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </>
  );
}
