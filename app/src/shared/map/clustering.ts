import type { Point } from '@reforco/contract';
import { project, zooms } from './projection';

/** The room that a marker needs on screen. Pins closer than this both ways would overlap. */
const MARKER_SIZE = { width: 68, height: 46 };

/** A cluster stands where its first member does, so no two are ever drawn over each other. */
export type Cluster<Pin> = [Pin, ...Pin[]];

interface Seat<Pin> {
  x: number;
  y: number;
  members: Cluster<Pin>;
}

const ROWS_PER_COLUMN = 2 ** 26;
const neighbourhood = [0, -1, 1].flatMap((across) =>
  [0, -1, 1].map((down) => across * ROWS_PER_COLUMN + down),
);

/** One pass: a grid of marker-sized cells means that each pin looks at nine clusters at most. */
export function clusterPins<Pin extends Point>(pins: readonly Pin[], zoom: number): Cluster<Pin>[] {
  const seats = new Map<number, Seat<Pin>>();

  function seatNear(cell: number, x: number, y: number): Seat<Pin> | undefined {
    for (const step of neighbourhood) {
      const seat = seats.get(cell + step);
      if (!seat) continue;
      if (Math.abs(seat.x - x) < MARKER_SIZE.width && Math.abs(seat.y - y) < MARKER_SIZE.height)
        return seat;
    }
    return undefined;
  }

  for (const pin of pins) {
    const { x, y } = project(pin, Math.min(zoom, zooms.pitch));
    const cell =
      Math.floor(x / MARKER_SIZE.width) * ROWS_PER_COLUMN + Math.floor(y / MARKER_SIZE.height);
    const seat = seatNear(cell, x, y);
    if (seat) seat.members.push(pin);
    else seats.set(cell, { x, y, members: [pin] });
  }
  return [...seats.values()].map(({ members }) => members);
}

/** False for pins on one pitch, which no zoom would part. */
export function canSplit(cluster: readonly Point[]): boolean {
  return clusterPins(cluster, zooms.pitch).length > 1;
}
