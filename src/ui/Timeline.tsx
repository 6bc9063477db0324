import { Fragment, useState } from 'react';

import { t } from '../i18n';
import { formatClock, formatDay } from '../i18n/format';
import type { Colour } from '../theme/palettes';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Fill, Row } from './Row';
import { Text } from './Text';

const PAGE = 30;

export interface Sign {
  name: IconName;
  colour: Colour;
}

interface Props<Entry> {
  /** For screen readers. */
  label: string;
  /** Oldest first. */
  entries: Entry[];
  signOf: (entry: Entry) => Sign;
  wordsOf: (entry: Entry) => string;
  headingOf?: (day: string) => string;
}

/** What has happened, newest first, under a heading for each day. */
export function Timeline<Entry extends { at: number }>({
  label,
  entries,
  signOf,
  wordsOf,
  headingOf,
}: Props<Entry>) {
  const [count, setCount] = useState(PAGE);
  const rows = entries
    .slice(-count)
    .reverse()
    .map((entry) => ({ entry, day: formatDay(entry.at), sign: signOf(entry) }));
  if (rows.length === 0) return null;

  return (
    <Card role="log" aria-live="off" aria-label={label}>
      {rows.map(({ entry, day, sign }, index) => (
        <Fragment key={entries.length - index}>
          {day !== rows[index - 1]?.day && <Text kind="label">{headingOf?.(day) ?? day}</Text>}
          <Row gap="md">
            <Icon {...sign} size={20} />
            <Fill>
              <Text kind={sign.colour === 'danger' ? 'strong' : 'body'}>{wordsOf(entry)}</Text>
            </Fill>
            <Text kind="caption">{formatClock(entry.at)}</Text>
          </Row>
        </Fragment>
      ))}
      {entries.length > count && (
        <Button small kind="plain" label={t('log.earlier')} onPress={() => setCount(count + 3 * PAGE)} />
      )}
    </Card>
  );
}
