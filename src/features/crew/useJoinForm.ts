import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useApp } from '../../hooks/useApp';
import { t } from '../../i18n';
import { readCode, readPassphrase, type Mistake } from '../../lib/crew/code';

function nameMistake(read: string | string[] | Mistake, context: z.RefinementCtx) {
  if (typeof read !== 'object' || !('kind' in read)) return;
  const isBlank = 'found' in read && read.found === 0;
  context.addIssue(t(`crew.join.mistake.${isBlank ? 'blank' : read.kind}`, read));
}

const schema = z.object({
  code: z.string().transform(readCode).superRefine(nameMistake).pipe(z.string()),
  words: z.string().transform(readPassphrase).superRefine(nameMistake).pipe(z.array(z.string())),
});

export function useJoinForm() {
  const { crew } = useApp();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: '', words: '' },
    // Every word is wrong until it is finished.
    reValidateMode: 'onSubmit',
  });
  const join = handleSubmit((credentials) =>
    crew
      .keysFor(credentials)
      .then(crew.following.join, () => setError('words', { message: t('crew.invite.cipher') })),
  );
  return { control, join: () => void join() };
}
