import { useOpenSheet } from '../../hooks/useApp';
import { t } from '../../i18n';
import { IconButton } from '../../ui/IconButton';
import { Sheet } from '../../ui/Sheet';
import { LogCard } from './LogCard';

export function LogButton() {
  const openSheet = useOpenSheet();
  const sheet = () => (
    <Sheet title={t('log.title')}>
      <LogCard />
    </Sheet>
  );
  return <IconButton icon="history" label={t('log.title')} onPress={() => void openSheet(sheet)} />;
}
