import { buildTeamList, type TeamListItem } from "@/domain/team-list";
import type { Schemas } from "@/domain/types";

const MEMBERS: Schemas["MemberResponse"][] = [
  { id: "1", displayName: "Zoë Smit", email: "z@example.com", role: "admin", status: "active" },
  { id: "2", displayName: "Noor", email: "n@example.com", role: "planner", status: "invited" },
];

function listLabels(search: string): string[] {
  const getLabel = (item: TeamListItem) =>
    item.type === "heading" ? item.status : item.member.displayName;
  return buildTeamList(MEMBERS, search, (role) => role).map(getLabel);
}

test("lists invited members first and omits an empty group", () => {
  expect(listLabels("")).toEqual(["invited", "Noor", "active", "Zoë Smit"]);
});

test.each(["ZOE ", "z@ex", "admin"])("finds a member by %p", (search) => {
  expect(listLabels(search)).toEqual(["active", "Zoë Smit"]);
});
