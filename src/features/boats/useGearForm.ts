import { useState } from 'react';
import { useForm, useFormState, type DefaultValues, type FieldValues } from 'react-hook-form';

import { t } from '../../i18n';

/** A field that holds our guess says so, and the first key pressed replaces it. */
export function suggestionProps(isSuggested: boolean) {
  return isSuggested ? { hint: t('boats.suggested'), selectTextOnFocus: true } : {};
}

/**
 * A form for saved gear, or for new gear that opens on suggestions. Those follow a change of units, so that
 * 10 mm chain becomes 3/8", until the skipper changes them.
 */
export function useGearForm<Form extends FieldValues>(saved: Form | undefined, suggestions: Form) {
  // As it opened: saving or deleting changes what is stored while the form is still on show.
  const [isNew] = useState(!saved);
  const form = useForm<Form>({
    defaultValues: (saved ?? suggestions) as DefaultValues<Form>,
    values: isNew && !saved ? suggestions : undefined,
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const { dirtyFields } = useFormState({ control: form.control });
  const dirty: Partial<Record<string, unknown>> = dirtyFields;
  return { form, suggested: (field: keyof Form & string) => suggestionProps(isNew && !dirty[field]) };
}

/** "Main anchor" for the first, then a number that no other has. */
export function suggestName(kind: 'anchors' | 'rodes', aboard: { name: string }[]): string {
  const named = (n: number) => t(`boats.${kind}.${n === 1 ? 'firstName' : 'nextName'}`, { n });
  let n = aboard.length + 1;
  while (aboard.some(({ name }) => name === named(n))) n += 1;
  return named(n);
}
