import { t } from '../../i18n';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

/** For a screen left open on one tab while its boat was deleted on another. */
export function BoatGone({ onBack }: { onBack: () => void }) {
  return (
    <Screen title={t('boats.gone.screen')} onBack={onBack}>
      <EmptyState icon="sail-boat" title={t('boats.gone.title')} text={t('boats.gone.text')} />
    </Screen>
  );
}
