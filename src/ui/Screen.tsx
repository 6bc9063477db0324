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
  revealEnd?: unknown;
  children: ReactNode;
}

export function Screen({ title, subtitle, onBack, actions, footer, aside, scrollsItself, ...body }: Props) {
  const { wide } = useFrame();
  const back = onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />;
  return (
    <Split aside={wide && aside}>
      <PageHead title={title} subtitle={subtitle} start={back} end={actions} />
      {scrollsItself ? <Fill>{body.children}</Fill> : <PageBody {...body} />}
      <PageFoot>{footer}</PageFoot>
    </Split>
  );
}
