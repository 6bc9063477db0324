import { z } from 'zod';

import type { Satellite } from './satellite';

/** A session lasts two weeks. It is renewed a day early, so that no tile is refused meanwhile. */
const RENEW_EARLY_MS = 86_400_000;
/** Even a clock that is weeks fast must not ask in a loop. */
const LEAST_GOOD_MS = 60_000;
const MOST_ZOOM = 22;
/** Nearly every coast has imagery this close. */
const USUAL_ZOOM = 18;

const sessionSchema = z.object({ session: z.string(), expiry: z.coerce.number() });
const edge = z.number();
const viewportSchema = z.object({
  copyright: z.string(),
  maxZoomRects: z
    .array(z.object({ maxZoom: z.number(), north: edge, south: edge, east: edge, west: edge }))
    .default([]),
});

interface Options {
  key: string;
  language: string;
  region: string;
  now: () => number;
  host?: string;
  timeoutMs?: number;
}

/** Google's Map Tiles API: keeps a session alive, and fetches the credit that must show with each area. */
export function googleImagery(options: Options): Satellite['imageryFor'] {
  const { key, language, region, now, host = 'https://tile.googleapis.com', timeoutMs = 15_000 } = options;
  let held: { session: string; renewAt: number } | null = null;

  const query = (values: Record<string, string | number>) =>
    new URLSearchParams(
      Object.entries<string | number>({ ...values, key }).map(([name, value]) => [name, String(value)]),
    ).toString();

  async function call(path: string, init?: RequestInit): Promise<unknown> {
    const response = await fetch(`${host}${path}`, { ...init, signal: AbortSignal.timeout(timeoutMs) });
    if (!response.ok) throw new Error(`Map tiles refused with status ${response.status}.`);
    return response.json();
  }

  async function openSession() {
    const { session, expiry } = sessionSchema.parse(
      await call(`/v1/createSession?${query({})}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ mapType: 'satellite', language, region }),
      }),
    );
    return { session, renewAt: Math.max(now() + LEAST_GOOD_MS, expiry * 1000 - RENEW_EARLY_MS) };
  }

  return async (area) => {
    const current = held && now() < held.renewAt ? held : await openSession();
    const { session, renewAt } = current;
    // It is held again only once it has worked, so a session that Google has dropped is replaced next time.
    held = null;
    // Google's tiles are half the size of MapLibre's, and so one zoom level on.
    const viewport = query({ ...area, zoom: Math.min(MOST_ZOOM, area.zoom + 1), session });
    const { copyright, maxZoomRects } = viewportSchema.parse(await call(`/tile/v1/viewport?${viewport}`));
    held = current;

    const [lat, lon] = [
      (area.north + area.south) / 2,
      area.east < area.west ? 180 : (area.east + area.west) / 2,
    ];
    const zooms = maxZoomRects
      .filter(({ north, south, east, west }) => south <= lat && lat <= north && west <= lon && lon <= east)
      .map(({ maxZoom }) => maxZoom);
    return {
      tiles: `${host}/v1/2dtiles/{z}/{x}/{y}?${query({ session })}`,
      maxZoom: zooms.length > 0 ? Math.max(...zooms) : USUAL_ZOOM,
      credit: copyright,
      goodForMs: renewAt - now(),
    };
  };
}
