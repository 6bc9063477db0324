import { View } from 'react-native';

import { useApp, useWatch } from '../hooks/useApp';
import { useLive } from '../hooks/useLive';
import { t } from '../i18n';
import { ARMED } from '../services/watch/archive';
import { space } from '../theme/tokens';
import { Note } from '../ui/Note';
import { pageStyles } from '../ui/Page';

/** Whatever the phone is failing to do, above every screen for as long as it lasts. */
export function Troubles() {
  const { outputs, records } = useApp().runtime;
  const faults = useLive(outputs.faults, (all) => all);
  const unreadable = useLive(records.unreadable, (all) => all);
  const armed = useWatch(({ watch }) => watch !== null);
  if (faults.length + unreadable.length === 0) return null;

  const watchLost = !armed && unreadable.some(({ name }) => name === ARMED.name);
  return (
    <View style={[pageStyles.column, { gap: space.xs, paddingTop: space.xs }]}>
      {faults.length > 0 && (
        <Note tone="danger" text={faults.map((fault) => t(`shell.fault.${fault}`)).join(' ')} />
      )}
      {unreadable.length > 0 && (
        <Note
          tone={watchLost ? 'danger' : 'warn'}
          text={watchLost ? t('alarm.lost.body') : t('shell.unreadable', { count: unreadable.length })}
          onDismiss={records.setAside}
        />
      )}
    </View>
  );
}
