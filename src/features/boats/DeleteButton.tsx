import { View } from 'react-native';

import { useWatch } from '../../hooks/useApp';
import { t } from '../../i18n';
import type { GearKind } from '../../store/boatFile';
import { isInUse } from '../../store/fleet';
import { space } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Note } from '../../ui/Note';
import { useConfirm } from '../../ui/useConfirm';

interface Props {
  what: 'boat' | GearKind;
  id: string;
  name: string;
  /** False if the store refuses. */
  remove: () => boolean;
  onDeleted: () => void;
}

export function DeleteButton({ what, id, name, remove, onDeleted }: Props) {
  const confirm = useConfirm();
  const inUse = useWatch((view) => isInUse(view, id));

  async function ask() {
    const question = {
      title: t(`boats.${what}.deleteTitle`),
      text: t(`boats.${what}.deleteText`, { name }),
      yes: t('common.delete'),
    };
    if ((await confirm(question)) && remove()) onDeleted();
  }

  return (
    <View style={{ gap: space.sm, marginTop: space.sm }}>
      {inUse && <Note tone="accent" icon="shield-check" text={t('boats.inUse', { name })} />}
      <Button
        small
        kind="plain"
        icon="trash-can-outline"
        label={t(`boats.${what}.delete`)}
        disabled={inUse}
        onPress={() => void ask()}
      />
    </View>
  );
}
