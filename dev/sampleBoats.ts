import type { Boat } from '../src/lib/boat/boat';
import { BLANK_BOAT, completed } from '../src/lib/boat/form';
import { ANCHOR_TYPES } from '../src/lib/boat/gear';
import type { BoatFile, GearKind } from '../src/store/boatFile';
import type { Fleet } from '../src/store/fleet';

type Sample = Pick<BoatFile, 'boat' | GearKind>;

const BIRDS = [
  'Avocet',
  'Curlew',
  'Dunlin',
  'Fulmar',
  'Gannet',
  'Kittiwake',
  'Petrel',
  'Puffin',
  'Skua',
  'Whimbrel',
];

function hull(id: string, name: string, loaM: number, draftM: number): Boat {
  return { ...completed({ ...BLANK_BOAT, name, loaM, draftM }, 'm'), id, createdAt: 0 };
}

/** A cruising yacht with a bower on chain, a kedge on a warp, a spare, and painted marks. */
export function cruiser(boatId = 'sample', name = 'Tern', loaM = 11.4): Sample {
  const own = (key: string) => ({ id: `${boatId}-${key}`, boatId });
  return {
    boat: hull(boatId, name, loaM, 1.8),
    anchors: [
      { ...own('bower'), name: 'Big scoop', type: 'scoop', massKg: 20, sizeIndex: 0 },
      { ...own('kedge'), name: 'Kedge', type: 'fluke', massKg: 10, sizeIndex: 0 },
      { ...own('spare'), name: 'Old claw', type: 'claw', massKg: 10, sizeIndex: 0 },
    ],
    rodes: [
      {
        ...own('chain'),
        name: 'Main chain',
        chainM: 60,
        chainMm: 10,
        ropeM: 0,
        ropeMm: 16,
        shackledAnchorId: own('bower').id,
      },
      {
        ...own('warp'),
        name: 'Stern warp',
        chainM: 12,
        chainMm: 8,
        ropeM: 60,
        ropeMm: 16,
        shackledAnchorId: own('kedge').id,
      },
    ],
    marks: ['Red', 'Yellow', 'Blue', 'White', 'Green'].map((label, index) => ({
      ...own(label),
      label,
      distanceM: 10 * (index + 1),
    })),
  };
}

export function charterFleet(count: number): Sample[] {
  return Array.from({ length: count }, (_, n) =>
    cruiser(
      `charter-${n}`,
      `${BIRDS[n % BIRDS.length] ?? ''} ${Math.floor(n / BIRDS.length) + 1}`,
      9 + (n % 13) / 2,
    ),
  );
}

/** A boat with this many anchors and as many rodes, no two alike. */
export function chandlery(count: number): Sample {
  const boatId = `chandlery-${count}`;
  const numbers = Array.from({ length: count }, (_, n) => n);
  return {
    boat: hull(boatId, 'Chandler', 12, 1.9),
    anchors: numbers.map((n) => ({
      id: `${boatId}-anchor-${n}`,
      boatId,
      name: `Anchor ${n + 1}`,
      type: ANCHOR_TYPES[n % ANCHOR_TYPES.length] ?? 'plow',
      massKg: 14 + n,
      sizeIndex: 0,
    })),
    rodes: numbers.map((n) => ({
      id: `${boatId}-rode-${n}`,
      boatId,
      name: `Rode ${n + 1}`,
      chainM: 6 + 3 * n,
      chainMm: 10,
      ropeM: 70 - 2 * n,
      ropeMm: 16,
      shackledAnchorId: null,
    })),
    marks: [],
  };
}

export function addSamples(fleet: Fleet, samples: Sample[]): void {
  for (const sample of samples) {
    fleet.saveBoat(sample.boat);
    for (const kind of ['anchors', 'rodes', 'marks'] as const) {
      for (const item of sample[kind]) fleet.saveGear(kind, item);
    }
  }
}
