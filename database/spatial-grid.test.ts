import fc from "fast-check";

import { getCoveringGrid, getPositionKey } from "@/database/spatial-grid";
import { getRegionBounds } from "@/domain/geo";

const createRange = (min: number, max: number) => fc.double({ min, max, noNaN: true });

test("a position is in exactly one cell of the grid around it", () => {
  const regions = fc.record({
    lat: createRange(-90, 90),
    lng: createRange(-180, 180),
    latDelta: createRange(0, 180),
    lngDelta: createRange(0, 400),
  });

  fc.assert(
    fc.property(regions, (region) => {
      const { firstKeys, keyCount } = getCoveringGrid(getRegionBounds(region));
      const key = getPositionKey(region);

      expect(firstKeys.filter((first) => key >= first && key < first + keyCount)).toHaveLength(1);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
