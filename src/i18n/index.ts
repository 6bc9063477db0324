import { I18n } from 'i18n-js';

import { en } from './en';

type Message = string | { one: string; other: string };
type Keys<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends Message ? Key : `${Key}.${Keys<Tree[Key]>}`;
}[keyof Tree & string];

type Values = Record<string, string | number>;

export type MessageKey = Keys<typeof en>;

const i18n = new I18n({ en });

// One pass, so that a boat named "%{time}" stays a name.
i18n.interpolate = (_, message, options) =>
  message.replace(/%\{(\w+)\}/g, (_match, name: string) => String((options.values as Values)[name]));

/** The values are kept apart from the library's options, where one named `scope` would change the key. */
export function t(key: MessageKey, values: Values = {}): string {
  return i18n.t(key, { values, count: values.count as number | undefined });
}
