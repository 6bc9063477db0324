import { planAnchorage } from '../../../src/lib/plan';

export const ft = (feet) => feet * 0.3048;

export const boat = (fields = {}) => ({
  id: 'tern',
  name: 'Tern',
  loaM: 10,
  beamM: 3.4,
  draftM: 1.5,
  dispKg: 5000,
  windage: 'med',
  bowRollerM: 1,
  sounderRef: 'surface',
  sounderOffsetM: 0,
  lockerM3: 0.5,
  unit: 'm',
  createdAt: 0,
  ...fields,
});

export const anchor = (id, fields = {}) => ({
  id,
  boatId: 'tern',
  name: id,
  type: 'scoop',
  massKg: 20,
  sizeIndex: 0,
  ...fields,
});

export const rode = (id, fields = {}) => ({
  id,
  boatId: 'tern',
  name: id,
  chainM: 60,
  chainMm: 10,
  ropeM: 0,
  ropeMm: 16,
  shackledAnchorId: null,
  ...fields,
});

/** Unless told otherwise: 5 m from roller to seabed, and a peak of 80 kg. */
export const input = (conditions = {}, rest = {}) => ({
  boat: boat(),
  anchors: [anchor('bower')],
  rodes: [rode('main')],
  conditions: {
    depthM: 4,
    seabed: 'sand',
    seaState: 'calm',
    tideRiseM: 0,
    tideFallM: 0,
    windKn: 20,
    mode: 'regular',
    storm: false,
    ...conditions,
  },
  ...rest,
});

export const plan = (conditions = {}, rest = {}) => planAnchorage(input(conditions, rest));

export const twoOfEach = {
  anchors: [anchor('kedge', { type: 'fluke', massKg: 10 }), anchor('bower')],
  rodes: [rode('warp', { chainM: 10, ropeM: 60 }), rode('main')],
};

export const kinds = (list) => list.map(({ kind }) => kind);
