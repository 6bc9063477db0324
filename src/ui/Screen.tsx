import type { ReactNode } from 'react';

import { useFrame } from '../hooks/useFrame';
import { t } from '../i18n';
import { IconButton } from './IconButton';
import { PageBody, PageFoot, PageHead } from './Page';
import { Fill } from './Row';
import { Split } from './Split';

interface Props {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Buttons beside the title. */
  actions?: ReactNode;
  /** Pinned above the tabs. */
  footer?: ReactNode;
  /** Shown beside the rest on a wide screen, and not at all on a narrow one. */
  aside?: ReactNode;
  /** The children scroll by themselves, as a long list does. */
  scrollsItself?: boolean;

  children: ReactNode;
}

export function Screen({ title, subtitle, onBack, actions, footer, aside, scrollsItself, children }: Props) {
  const { wide, short } = useFrame();
  const back = onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />;
  const foot = <PageFoot>{footer}</PageFoot>;
  // On a phone on its side the footer needs the whole width.
  return (
    <Fill>
      <Split aside={wide && aside}>
        <PageHead title={title} subtitle={subtitle} start={back} end={actions} />
        {scrollsItself ? <Fill>{children}</Fill> : <PageBody>{children}</PageBody>}
        {!short && foot}
      </Split>
      {short && foot}
    </Fill>
  );
}
