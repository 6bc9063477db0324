import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { useApp } from '../../hooks/useApp';
import { t } from '../../i18n';
import type { BoatFile, Gear, GearKind } from '../../store/boatFile';
import { Button } from '../../ui/Button';
import { Note } from '../../ui/Note';
import { Screen } from '../../ui/Screen';
import { UnitChoice } from '../settings/UnitChoice';
import { DeleteButton } from './DeleteButton';
import { useLeave } from './useLeave';

/** What each gear editor is given. An id that is not in the file is a new item's. */
export interface GearEditorProps {
  file: BoatFile;
  id: string;
}

interface Props<Form extends FieldValues> {
  what: 'boat' | GearKind;
  isNew: boolean;
  form: UseFormReturn<Form>;
  /** What is wrong with the fields taken together. It stops a save. */
  objection?: string;
  save: (values: Form) => void;
  /** In place of going back. */
  onSaved?: () => void;
  deletable?: Gear;
  children: ReactNode;
}

/** The frame of every editor: Save, Delete, and a question before changes are lost. */
export function Editor<Form extends FieldValues>(props: Props<Form>) {
  const { what, form, objection, save, onSaved, deletable, children } = props;
  const { fleet } = useApp();
  // As it opened, so that the screen does not change while it slides away after a save.
  const [isNew] = useState(props.isNew);
  const { isDirty, isSubmitted } = useFormState({ control: form.control });
  const { back, finish } = useLeave(isDirty, onSaved);

  const submit = form.handleSubmit((values) => {
    if (objection) return;
    save(values);
    finish();
  });

  const footer = (
    <>
      {isSubmitted && objection !== undefined && <Note tone="danger" text={objection} />}
      <Button icon="check" label={t('common.save')} onPress={() => void submit()} />
    </>
  );
  return (
    <Screen
      title={t(`boats.${what}.${isNew ? 'new' : 'edit'}`)}
      onBack={back}
      actions={<UnitChoice brief />}
      footer={footer}
    >
      {isNew && <Note tone="accent" icon="lightbulb-on-outline" text={t(`boats.${what}.intro`)} />}
      {children}
      {deletable && !isNew && (
        <DeleteButton
          what={what}
          id={deletable.id}
          name={'name' in deletable ? deletable.name : deletable.label}
          remove={() => fleet.removeGear(deletable)}
          onDeleted={finish}
        />
      )}
    </Screen>
  );
}
