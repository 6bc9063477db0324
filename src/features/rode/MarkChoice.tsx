import { t } from '../../i18n';
import type { RodeScale } from '../../lib/rode/lengths';
import { SLACK_M } from '../../lib/units/units';
import { ChoiceField } from '../../ui/ChoiceField';

interface Props {
  marks: RodeScale['marks'];
  lengthM: number | null;
  onChange: (lengthM: number) => void;
}

/** Gives a length by the mark that is at the roller. */
export function MarkChoice({ marks, lengthM, onChange }: Props) {
  if (marks.length === 0) return null;
  return (
    <ChoiceField
      label={t('rode.markAtRoller')}
      options={marks}
      value={marks.find(({ distanceM }) => Math.abs(distanceM - (lengthM ?? NaN)) <= SLACK_M)}
      onChange={(mark) => mark && onChange(mark.distanceM)}
      nameOf={(mark) => mark?.label ?? ''}
    />
  );
}
