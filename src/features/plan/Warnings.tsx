import type { ReactNode } from 'react';

import { severityOf, type Warning } from '../../lib/plan/warnings';
import type { RodeScale } from '../../lib/rode/lengths';
import { Note } from '../../ui/Note';
import { describeWarning } from './warningWords';
import { VERDICT_TONES } from './words';

interface Props {
  warnings: Warning[];
  scale: RodeScale;
  /** Goes under the warning that gear is missing. */
  addGear?: ReactNode;
}

export function Warnings({ warnings, scale, addGear }: Props) {
  return warnings.map((warning, index) => (
    <Note key={index} tone={VERDICT_TONES[severityOf(warning)]} text={describeWarning(warning, scale)}>
      {warning.kind === 'missingGear' && addGear}
    </Note>
  ));
}
