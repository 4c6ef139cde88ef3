import { getRegionAround, MAP_SPANS } from "@/domain/map-region";

test("centres a region on its points and adds a margin", () => {
  const region = getRegionAround([
    { lat: 52, lng: 4 },
    { lat: 53, lng: 6 },
  ]);

  expect(region).toEqual({ lat: 52.5, lng: 5, latDelta: 1.5, lngDelta: 2.5 });
});

test("gives a single point the minimum span", () => {
  const region = getRegionAround([{ lat: 52, lng: 4 }]);

  expect(region).toMatchObject({ latDelta: MAP_SPANS.closest, lngDelta: MAP_SPANS.closest });
});

test("keeps a region around distant points within the world", () => {
  const region = getRegionAround([
    { lat: 0, lng: -170 },
    { lat: 80, lng: 170 },
  ]);

  expect(region).toMatchObject({ lat: 40, latDelta: 100, lngDelta: 360 });
});
