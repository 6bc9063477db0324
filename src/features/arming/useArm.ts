import { useState } from 'react';
import { AppState } from 'react-native';

import { useApp, useUnit } from '../../hooks/useApp';
import { t } from '../../i18n';
import { fenceTypeOf, markSchema, type Berth } from '../../lib/fence/berth';
import { trespassOf } from '../../lib/fence/objections';
import { isVague, type Fix } from '../../lib/watch/fix';
import { blocksArming } from '../../lib/watch/readiness';
import type { Runtime } from '../../services/runtime';
import { failingIn } from '../../services/runtime/readiness';
import { useConfirm } from '../../ui/useConfirm';
import { useOpenReadiness } from '../ready/useReadiness';
import { describeTrespass } from './words';

/** After this the watch is armed without a fix, and says NO GPS: better than a skipper who thinks it is on. */
const LONGEST_WAIT_MS = 3_000;

async function whereSheIs({ gps, phone, heartbeat }: Runtime): Promise<Fix | null> {
  const startedAt = phone.clock.now();
  const next = () =>
    new Promise<Fix | null>((resolve) => {
      const finish = (fix: Fix | null) => {
        stops.forEach((stop) => stop());
        resolve(fix);
      };
      const stops = [
        gps.onFix(finish),
        heartbeat((now) => Math.abs(now - startedAt) >= LONGEST_WAIT_MS && finish(null)),
      ];
    });
  return gps.freshFix() ?? next();
}

/** The one way to start a watch: say first if she is outside it, then ask "Will it wake me?" if need be. */
export function useArm() {
  const { runtime, settings, watch } = useApp();
  const unit = useUnit();
  const confirm = useConfirm();
  const openReadiness = useOpenReadiness();
  const [busy, setBusy] = useState(false);
  const failing = () => failingIn(runtime.readiness.condition.getState());

  async function arm(berth: Berth, start: (berth: Berth) => void) {
    if (failing().some(blocksArming)) {
      openReadiness();
      return;
    }
    // From here on, a skipper who locks the phone straight away still gets their watch.
    const release = runtime.gps.need('background');
    await checkAndStart(berth, start).finally(release);
  }

  async function checkAndStart(berth: Berth, start: (berth: Berth) => void) {
    setBusy(true);
    const fix = await whereSheIs(runtime);
    setBusy(false);

    // With the phone locked nobody can be asked, so the berth is armed as it is and rings if she is outside.
    const canAsk = AppState.currentState !== 'background';
    const trespass = canAsk && fix && !isVague(fix) && trespassOf(berth, fix);
    // A ring belongs round wherever the phone now lies.
    const recentre = trespass && fenceTypeOf(berth) === 'ring';
    if (trespass) {
      const words = { title: t('arming.trespass.title'), text: describeTrespass(trespass, unit) };
      if (!(await confirm({ ...words, yes: t(recentre ? 'arming.recentre' : 'arming.armAnyway') }))) return;
    }
    if (recentre) watch.arm({ ...berth, marks: [markSchema.parse(fix)] });
    else start(berth);
    if (failing().length > 0 || !settings.getState().readinessSeen) openReadiness();
  }

  return { busy, arm };
}
