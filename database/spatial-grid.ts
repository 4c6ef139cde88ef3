import range from "lodash/range";
import uniq from "lodash/uniq";

import type { Bounds } from "@/domain/geo";
import type { Coordinates } from "@/domain/types";

// Positions are indexed by their Z-order (Morton) key. At every grid level, the keys of one cell
// form one contiguous range, so SQLite aggregates a cell in an index scan, without sorting.

// Cells of 2.4 m, and keys of 48 bits, which a JavaScript number holds exactly.
const FINEST_LEVEL = 24;
const MAX_GRID_ROWS = 12;
const MAX_GRID_COLUMNS = 8;

/** Each cell holds the keys from its first key up to, and excluding, that plus `keyCount`. */
export type Grid = { firstKeys: number[]; keyCount: number };

/** At `level`, both axes divide the range from -180 to 180 degrees into `2 ** level` cells. */
function getCellIndex(degrees: number, level: number): number {
  const cellCount = 2 ** level;
  return Math.min(Math.max(Math.floor(((degrees + 180) / 360) * cellCount), 0), cellCount - 1);
}

function interleaveBits(column: number, row: number): number {
  let key = 0;
  for (let bit = FINEST_LEVEL - 1; bit >= 0; bit--) {
    key = key * 4 + ((row >> bit) & 1) * 2 + ((column >> bit) & 1);
  }
  return key;
}

export function getPositionKey({ lat, lng }: Coordinates): number {
  return interleaveBits(getCellIndex(lng, FINEST_LEVEL), getCellIndex(lat, FINEST_LEVEL));
}

/** Returns the finest grid that covers `bounds` with a screenful of cells. */
export function getCoveringGrid({ south, north, west, east }: Bounds): Grid {
  const crossesAntimeridian = west > east;
  const lngSpan = east - west + (crossesAntimeridian ? 360 : 0);
  const minCellSize = Math.max(lngSpan / MAX_GRID_COLUMNS, (north - south) / MAX_GRID_ROWS);
  const level = Math.min(Math.max(Math.floor(Math.log2(360 / minCellSize)), 0), FINEST_LEVEL);

  const getIndexes = (from: number, to: number) =>
    range(getCellIndex(from, level), getCellIndex(to, level) + 1);
  const columns = crossesAntimeridian
    ? uniq([...getIndexes(west, 180), ...getIndexes(-180, east)])
    : getIndexes(west, east);

  const keyCount = 4 ** (FINEST_LEVEL - level);
  const firstKeys = getIndexes(south, north).flatMap((row) =>
    columns.map((column) => interleaveBits(column, row) * keyCount),
  );
  return { firstKeys, keyCount };
}
