import { buildFields } from "@/dev/testing/report-builders";
import { getChangedFields } from "@/domain/report-changes";

test("unchanged fields are left out", () => {
  const changes = getChangedFields(buildFields(), buildFields({ title: "Sunken cover" }));

  expect(changes).toEqual({ title: "Sunken cover" });
});

test("a cleared field is sent as null", () => {
  const changes = getChangedFields(buildFields({ assigneeId: "joris" }), buildFields());

  expect(changes).toEqual({ assigneeId: null });
});

test("a changed coordinate sends the whole location", () => {
  const previous = buildFields({ lat: 52, lng: 5, accuracyM: 8 });

  expect(getChangedFields(previous, { lat: 53 })).toEqual({ lat: 53, lng: 5, accuracyM: 8 });
});
