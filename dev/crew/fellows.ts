import { hasTabs } from './tabs';

const LOCK = 'trial/tab/';

/** This tab's name among the others. It holds a lock of that name, which the browser frees when it closes. */
export const TAB = `${LOCK}${Math.random()}`;

export function takeSeat(): Promise<void> {
  return new Promise((seated) => {
    if (hasTabs) void navigator.locks.request(TAB, () => new Promise(() => seated()));
    else seated();
  });
}

export async function otherTabs(): Promise<string[]> {
  const { held = [] } = hasTabs ? await navigator.locks.query() : {};
  return held.flatMap(({ name = '', mode }) =>
    mode === 'exclusive' && name.startsWith(LOCK) && name !== TAB ? name : [],
  );
}

export async function closingOf(tab: string): Promise<void> {
  await navigator.locks.request(tab, { mode: 'shared' }, () => undefined);
}
