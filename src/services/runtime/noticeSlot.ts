import type { Notice, Notices } from '../ports';
import type { Outputs } from './outputs';

type NoticeContent = Omit<Notice, 'id'>;

/**
 * One notice id. It is posted again only when the edition changes, so a runner may say what it wants on
 * every beat and the words are made only when needed. A null edition withdraws it.
 */
export type NoticeSlot = <T extends string | number>(
  edition: T | null,
  content?: (edition: T) => NoticeContent,
) => void;

export function createNoticeSlot(notices: Notices, outputs: Outputs, id: string): NoticeSlot {
  const output = outputs.open('notices', (notice: Notice | null) =>
    notice ? notices.post(notice) : notices.cancel(id),
  );
  // Unknown at first: an earlier run of the app may have left the notice with the system.
  let current: string | number | null | undefined;
  return (edition, content) => {
    if (edition === current) return;
    current = edition;
    output.set(edition !== null && content ? { id, ...content(edition) } : null);
  };
}
