import { z } from 'zod';

import { berthSchema, type Berth } from '../../lib/fence/berth';
import { pieceSchema, type Piece } from '../../lib/track/track';
import { DRAG_COUNT } from '../../lib/watch/limits';
import { logEntrySchema, type LogEntry } from '../../lib/watch/log';
import { watchSchema, type Watch } from '../../lib/watch/watch';
import type { Records } from '../runtime/records';

/** A quiet watch is saved this often, so a quick relaunch finds a fix under a minute old. */
const QUIET_SAVE_MS = 40_000;

const openPiece = pieceSchema.nullable();

/** It exists only while armed. Removing it works on a full store, and so Disarm always sticks. */
export const ARMED = { name: 'armed', version: 1, schema: z.object({ watch: watchSchema, openPiece }) };
const DISARMED = { name: 'disarmed', version: 1, schema: z.object({ berth: berthSchema, openPiece }) };
const PIECE = { name: 'track', version: 1, schema: pieceSchema };
const LOG = { name: 'log', version: 1, schema: z.array(logEntrySchema) };

/** What a relaunch must not get wrong, beyond what the log records. `armedAt` moves when the clock is set back. */
function hasTurned(saved: Watch, watch: Watch): boolean {
  return (
    saved.armedAt !== watch.armedAt ||
    saved.beyond !== watch.beyond ||
    saved.inSector !== watch.inSector ||
    (saved.fix === null) !== (watch.fix === null) ||
    Math.min(saved.outsideCount, DRAG_COUNT) !== Math.min(watch.outsideCount, DRAG_COUNT)
  );
}

/** The watch's records, and when each is worth a write. */
export function createArchive(records: Records) {
  let saved: Watch | null = null;

  return {
    loadArmed: () => records.load(ARMED),

    async loadHistory() {
      const [disarmed, pieces, log] = await Promise.all([
        records.load(DISARMED),
        records.loadAll(PIECE),
        records.load(LOG),
      ]);
      return { disarmed, closed: pieces.sort((a, b) => a.serial - b.serial), log: log ?? [] };
    },

    keepArmed(watch: Watch, open: Piece | null, eventful: boolean) {
      const recent = saved && Math.abs(watch.awakeAt - saved.awakeAt) < QUIET_SAVE_MS;
      if (saved && recent && !eventful && !hasTurned(saved, watch)) return;
      saved = watch;
      records.save(ARMED, { watch, openPiece: open });
    },

    keepDisarmed(berth: Berth, open: Piece | null) {
      records.save(DISARMED, { berth, openPiece: open });
      records.remove(ARMED);
    },

    keepPieces(closed: Piece[], before: Piece[]) {
      if (closed === before) return;
      for (const piece of closed)
        if (!before.includes(piece)) records.save(PIECE, piece, String(piece.serial));
      for (const { serial } of before) {
        if (!closed.some((piece) => piece.serial === serial)) records.remove(PIECE, String(serial));
      }
    },

    keepLog: (log: LogEntry[]) => records.save(LOG, log),
  };
}
