import type { Notice, Phone } from '../ports';
import type { Outputs } from './outputs';
import type { Readiness } from './readiness';

type NoticeContent = Omit<Notice, 'id'>;

/**
 * One notice id. It is posted again only when the edition changes, so a runner may say what it wants on
 * every beat and the words are made only when needed. A null edition withdraws it.
 */
export type NoticeSlot = <T extends string | number>(
  edition: T | null,
  content?: (edition: T) => NoticeContent,
) => void;

export function createNoticeSlot(
  { notices, clock }: Phone,
  outputs: Outputs,
  readiness: Readiness,
  id: string,
): NoticeSlot {
  const output = outputs.open('notices', (notice: Notice | null) =>
    notice ? notices.post(notice) : notices.cancel(id),
  );
  // Unknown at first: an earlier run of the app may have left the notice with the system.
  let current: string | number | null | undefined;
  let dueAt = 0;

  // Permissions are asked for just after arming, and a notice held from before them may be late or lost.
  readiness.condition.subscribe(({ facts }, { facts: before }) => {
    const gained = (['notifications', 'exactAlarms'] as const).some(
      (leave) => facts?.[leave] && before?.[leave] === false,
    );
    if (gained && dueAt > clock.now()) output.again();
  });

  return (edition, content) => {
    if (edition === current) return;
    current = edition;
    const notice = edition !== null && content ? { id, ...content(edition) } : null;
    dueAt = notice?.at ?? 0;
    output.set(notice);
  };
}
