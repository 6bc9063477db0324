import { useState } from 'react';

import { useApp } from './useApp';

/** One id for the life of a screen, so that a double tap on Save makes one record. */
export function useNewId(): string {
  const [id] = useState(useApp().runtime.phone.newId);
  return id;
}
