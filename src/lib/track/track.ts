import simplify from 'simplify-js';
import { z } from 'zod';

import { toPlane, type Point } from '../geo/plane';
import { positionSchema, type Position } from '../geo/position';

/** Steps are whole decimetres, which keeps them short in storage. */
export const STEPS_PER_M = 10;
/** Less movement than this is GPS noise. */
const LEAST_MOVE_M = 1;
const PIECE_MS = 30 * 60_000;
/** Enough for both ends of each yaw in half an hour. */
const CLOSED_STEPS = 80;
/** The last day keeps its detail. All earlier days share the other pieces, however long the stay. */
const DETAILED_PIECES = 48;
const MOST_PIECES = 72;

export const pieceSchema = z.object({
  /** Its place in the track. */
  serial: z.number(),
  startedAt: z.number(),
  origin: positionSchema,
  /** East and south of the origin. */
  steps: z.array(z.tuple([z.number(), z.number()])),
});
export type Piece = z.infer<typeof pieceSchema>;

/** Closed pieces seldom change, so each is stored once and drawn once. */
export interface Track {
  closed: Piece[];
  open: Piece | null;
}

export const NO_TRACK: Track = { closed: [], open: null };

function toStep({ x, y }: Point): [number, number] {
  // JSON has no −0, and a track must come back from storage exactly as it was.
  return [Math.round(x * STEPS_PER_M) || 0, Math.round(y * STEPS_PER_M) || 0];
}

/** Douglas–Peucker keeps the far end of each swing, which is what a skipper looks for. */
function thinned(piece: Piece): Piece {
  let points = piece.steps.map(([x, y]) => ({ x, y }));
  for (let tolerance = STEPS_PER_M; points.length > CLOSED_STEPS; tolerance *= 1.5) {
    points = simplify(points, tolerance, true);
  }
  return { ...piece, steps: points.map(({ x, y }) => [x, y]) };
}

function joined(older: Piece, newer: Piece): Piece {
  const [east, south] = toStep(toPlane(older.origin, newer.origin));
  const moved = newer.steps.map(([x, y]): [number, number] => [x + east, y + south]);
  return thinned({ ...older, steps: [...older.steps, ...moved] });
}

/** Joins the two old neighbours that cover the least time. */
function compacted(pieces: Piece[]): Piece[] {
  if (pieces.length <= MOST_PIECES) return pieces;
  const spans = pieces
    .slice(0, -DETAILED_PIECES - 1)
    .map((piece, index) => (pieces[index + 2] as Piece).serial - piece.serial);
  const at = spans.indexOf(Math.min(...spans));
  const [older, newer, ...rest] = pieces.slice(at) as [Piece, Piece, ...Piece[]];
  return [...pieces.slice(0, at), joined(older, newer), ...rest];
}

/** The track with its stored pieces put back in front. After a kill, one piece may be stored open and closed. */
export function rejoined(stored: Piece[], { closed, open }: Track): Track {
  const firstSerial = (closed[0] ?? open)?.serial ?? Infinity;
  return { closed: [...stored.filter(({ serial }) => serial < firstSerial), ...closed], open };
}

/** The track with the boat's newest place on it; the same object if that adds nothing. */
export function extended(track: Track, { lat, lon }: Position, now: number): Track {
  const { closed, open } = track;
  const begun = (serial: number): Piece => ({
    serial,
    startedAt: now,
    origin: { lat, lon },
    steps: [[0, 0]],
  });
  if (!open) return { closed, open: begun((closed.at(-1)?.serial ?? -1) + 1) };

  const step = toStep(toPlane(open.origin, { lat, lon }));
  const [lastX, lastY] = open.steps.at(-1) ?? [0, 0];
  if (Math.hypot(step[0] - lastX, step[1] - lastY) < LEAST_MOVE_M * STEPS_PER_M) return track;

  const longer = { ...open, steps: [...open.steps, step] };
  if (Math.abs(now - open.startedAt) < PIECE_MS) return { closed, open: longer };
  return { closed: compacted([...closed, thinned(longer)]), open: begun(open.serial + 1) };
}
