import { useApp } from '../../hooks/useApp';
import { useLive } from '../../hooks/useLive';
import { t } from '../../i18n';
import { spacedCode } from '../../lib/crew/code';
import { newsAgeMs } from '../../lib/crew/news';
import { Note } from '../../ui/Note';
import { useFollowing } from './useFollowing';

/** A relay hands over its stored event well within this. */
const PROMPT_MS = 5_000;
const TONES = { listening: 'accent', notHeard: 'warn', wrongPassphrase: 'danger' } as const;

/** How a typed code is getting on, until the first event opens. */
export function JoinProgress() {
  const { following } = useApp().crew;
  const keyRefused = useLive(following.view, (view) => view.keyRefused);
  const waiting = useFollowing((subscription, now) => ({
    code: spacedCode(subscription.code),
    overdue: newsAgeMs(subscription, now) >= PROMPT_MS,
  }));
  if (!waiting) return null;

  const stage = keyRefused ? 'wrongPassphrase' : waiting.overdue ? 'notHeard' : 'listening';
  return <Note small tone={TONES[stage]} text={t(`crew.join.${stage}`, { code: waiting.code })} />;
}
