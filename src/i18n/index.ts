import { I18n } from 'i18n-js';

import { en } from './en';

type Message = string | { one: string; other: string };
type Keys<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends Message ? Key : `${Key}.${Keys<Tree[Key]>}`;
}[keyof Tree & string];

export type MessageKey = Keys<typeof en>;

const i18n = new I18n({ en });

// One pass, so that a boat named "%{time}" stays a name.
i18n.interpolate = (_, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_match, name: string) => String(values[name]));

export function t(key: MessageKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}
