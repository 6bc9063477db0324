import { Component, type ReactNode } from 'react';

import { useStatus } from '../features/watch/useStatus';
import { WatchActions } from '../features/watch/WatchActions';
import { useApp } from '../hooks/useApp';
import { t } from '../i18n';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { PageFoot } from '../ui/Page';
import { SheetHost } from '../ui/SheetHost';

function Crashed({ onRetry }: { onRetry: () => void }) {
  const status = useStatus();
  const text = status
    ? t('shell.crashed.armed', { status: t(`watch.status.${status}`) })
    : t('shell.crashed.disarmed');
  return (
    <SheetHost>
      <EmptyState icon="lifebuoy" title={t('shell.crashed.title')} text={text}>
        <Button label={t('shell.crashed.retry')} onPress={onRetry} />
      </EmptyState>
      <PageFoot>{status && <WatchActions />}</PageFoot>
    </SheetHost>
  );
}

interface Props {
  onCrash: () => void;
  children: ReactNode;
}

class Boundary extends Component<Props, { phase: 'well' | 'caught' | 'cleared' }> {
  override state = { phase: 'well' as 'well' | 'caught' | 'cleared' };

  static getDerivedStateFromError() {
    return { phase: 'caught' };
  }

  override componentDidCatch() {
    this.props.onCrash();
    this.setState({ phase: 'cleared' });
  }

  override render() {
    if (this.state.phase === 'well') return this.props.children;
    return this.state.phase === 'cleared' && <Crashed onRetry={() => this.setState({ phase: 'well' })} />;
  }
}

/** A screen that throws leaves the watch running, with Mute and Disarm still in reach. */
export function ErrorBoundary({ children }: { children: ReactNode }) {
  const { overlays } = useApp();
  // It may have been a sheet that threw.
  const closeSheets = () => overlays.getState().sheets.forEach(({ close }) => close());
  return <Boundary onCrash={closeSheets}>{children}</Boundary>;
}
