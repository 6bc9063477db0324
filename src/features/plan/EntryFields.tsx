import { useEffect, useRef, type ComponentRef } from 'react';
import type { TextInput } from 'react-native';

import { useApp, useUnit } from '../../hooks/useApp';
import { useLive } from '../../hooks/useLive';
import { t } from '../../i18n';
import { CONDITION_RANGES } from '../../lib/plan/conditions';
import { FIRST_ENTRIES, type Entries } from '../../lib/plan/entries';
import { ChoiceField } from '../../ui/ChoiceField';
import { QuantityInput } from '../../ui/QuantityInput';
import { Fill } from '../../ui/Row';

/** Each field listens to its own entry, so a key press redraws no other. */
export function useEntry<Name extends keyof Entries>(boatId: string, name: Name) {
  const { fleet } = useApp();
  const value = useLive(fleet.files, (files) => (files[boatId]?.entries ?? FIRST_ENTRIES)[name]);
  return { value, onChange: (next: Entries[Name]) => fleet.enter(boatId, { [name]: next }) };
}

/** The field that stopped the skipper from going on. A new object points at it again. */
export type Wanted = { field: string } | null;

interface NumberProps {
  boatId: string;
  name: keyof typeof CONDITION_RANGES;
  wanted: Wanted;
  hint?: string;
  placeholder?: string;
}

/** One of the numbers in a `Row`. */
export function NumberEntry({ boatId, name, wanted, ...words }: NumberProps) {
  const unit = useUnit();
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  useEffect(() => {
    if (wanted?.field === name) input.current?.focus();
  }, [wanted, name]);
  return (
    <Fill>
      <QuantityInput
        {...words}
        {...useEntry(boatId, name)}
        ref={input}
        selectTextOnFocus
        label={t(`plan.field.${name}`)}
        unit={name === 'windKn' ? 'kn' : unit}
        range={CONDITION_RANGES[name]}
        insists={wanted?.field === name && words.placeholder === undefined}
      />
    </Fill>
  );
}

interface ChoiceProps<Name extends keyof Entries> {
  boatId: string;
  name: Name;
  options: readonly Entries[Name][];
  nameOf: (option: Entries[Name]) => string;
}

export function ChoiceEntry<Name extends 'seabed' | 'seaState' | 'mode'>({
  boatId,
  name,
  ...chips
}: ChoiceProps<Name>) {
  return <ChoiceField {...chips} {...useEntry(boatId, name)} label={t(`plan.field.${name}`)} />;
}
