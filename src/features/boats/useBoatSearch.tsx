import { useState } from 'react';

import { t } from '../../i18n';
import type { Boat } from '../../lib/boat/boat';
import { Input } from '../../ui/Input';

/** More than fit on a screen. */
const WORTH_SEARCHING = 8;

/** A search field, once there are enough boats to need one, and the boats that it finds. */
export function useBoatSearch(boats: Boat[]) {
  const [text, setText] = useState('');
  if (boats.length < WORTH_SEARCHING) return { field: undefined, found: boats };
  const sought = text.trim().toLowerCase();
  const found = boats.filter(({ name }) => name.toLowerCase().includes(sought));
  const field = (
    <Input
      label={t('boats.search')}
      returnKeyType="search"
      value={text}
      onChangeText={setText}
      hint={found.length === 0 ? t('boats.notFound') : undefined}
    />
  );
  return { field, found };
}
