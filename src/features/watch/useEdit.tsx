import type { ComponentType } from 'react';

import { useApp, useOpenSheet } from '../../hooks/useApp';
import type { Berth } from '../../lib/fence/berth';
import type { Edit } from '../../lib/watch/log';
import type { ChangeProps } from '../arming/ChangeSheet';
import { SectorSheet } from '../arming/SectorSheet';
import { ToleranceSheet } from '../arming/ToleranceSheet';
import { MoveMarkSheet } from './MoveMarkSheet';
import { RodeSheet } from './RodeSheet';

export type SheetEdit = Exclude<Edit, 'fence'>;

const EDITORS: Record<SheetEdit, ComponentType<ChangeProps & { index: number }>> = {
  tolerance: ToleranceSheet,
  sector: SectorSheet,
  mark: MoveMarkSheet,
  rode: RodeSheet,
};

/** Opens the sheet for one change to the armed watch. The index says which mark. */
export function useEdit(berth: Berth): (edit: SheetEdit, index?: number) => void {
  const { watch } = useApp();
  const openSheet = useOpenSheet();
  return (edit, index = 0) => {
    const Editor = EDITORS[edit];
    void openSheet<Berth>((finish) => <Editor berth={berth} index={index} onChange={finish} />).then(
      (next) => {
        if (next) watch.edit(edit, next);
      },
    );
  };
}
