import { AboutCards } from '../features/settings/AboutCards';
import { AlarmCard } from '../features/settings/AlarmCard';
import { DisplayCards } from '../features/settings/DisplayCards';
import { t } from '../i18n';
import { Screen } from '../ui/Screen';

export function SettingsScreen() {
  return (
    <Screen title={t('settings.title')}>
      <AlarmCard />
      <DisplayCards />
      <AboutCards />
    </Screen>
  );
}
