import { screen } from "@testing-library/react-native";

import { fillField, pressControl, setUpApp } from "@/dev/testing/app-fixture";
import { addSampleRecords } from "@/dev/testing/sample-records";
import type { Role } from "@/domain/types";

const TAB_NAMES = ["Dashboard", "Reports", "Map", "Projects", "More"];
const REPORT = /Blocked gully/;
const PROJECT = /Ring road/;

async function setUpSampleApp(role?: Role) {
  const app = await setUpApp(role);
  await addSampleRecords(app.server);
  return app;
}

test.each<[Role, string[]]>([
  ["admin", TAB_NAMES],
  ["manager", TAB_NAMES],
  ["inspector", ["Reports", "Map", "Projects", "More"]],
  ["planner", ["Reports", "Map", "Projects", "More"]],
  ["field", ["Reports", "Map", "More"]],
  ["viewer", ["Dashboard", "Map", "More"]],
])("the role %s has the tabs %j", async (role, expectedNames) => {
  await (await setUpSampleApp(role)).launch();

  const names = TAB_NAMES.filter((name) => screen.queryByRole("button", { name }));

  expect(names).toEqual(expectedNames);
});

test.each<[string, (string | RegExp)[], string | RegExp]>([
  ["dashboard", [], "Reports by category"],
  ["counter's report list", [/Open/], REPORT],
  ["report list", ["Reports"], REPORT],
  ["report filters", ["Reports", /^Filters/], "Timing"],
  ["report detail", ["Reports", REPORT], "Cones placed"],
  ["triage sheet", ["Reports", "Select", "Select all", "Triage 1 report"], "Save and plan"],
  ["photo gallery", ["Reports", REPORT, /^Photo 1/], "Photo 1 of 1"],
  ["report editor", ["Reports", REPORT, "Edit report"], "Save changes"],
  ["date picker", ["Reports", "New report", /^Due date/, "Pick a date"], "Due date"],
  ["location picker", ["Reports", "New report", /^Adjust location/], "Use this location"],
  ["photo cropper", ["Reports", "New report", /^Take photo/, "Photo 1", "Crop"], "Apply crop"],
  ["map", ["Map"], "1 in the field"],
  ["project list", ["Projects"], PROJECT],
  ["project detail", ["Projects", PROJECT], "0 of 1 done"],
  ["project editor", ["Projects", "New project"], "Create project"],
  ["project map", ["Projects", PROJECT, "Open map"], PROJECT],
  ["map of projects", ["Projects", "Projects on the map"], "Project map"],
  ["week plan", ["More", /^Week plan/], "Week 10"],
  ["team list", ["More", /^Team/], "Invited"],
  ["invitation form", ["More", /^Team/, "Invite someone"], "Send invitation"],
  ["member profile", ["More", /^Team/, /Joris Bakker/], /Unfinished work/],
  ["exports screen", ["More", /^Exports/], "Export 1 report"],
  ["import screen", ["More", /^Import/], "Choose a file"],
  ["inbox", [/^Inbox/], /Joris Bakker commented/],
  ["account settings", ["More", /^Account/], "Share my location"],
  ["passkey list", ["More", /^Account/, /^Passkeys/], "Not used yet"],
  ["organisation settings", ["More", /^Organisation/], "Default map centre"],
])("React Native renders the %s", async (_name, buttonNames, expectedText) => {
  const app = await setUpSampleApp("admin");
  await app.launch();

  for (const name of buttonNames) await pressControl(name);

  expect(screen.getAllByText(expectedText)).not.toHaveLength(0);
  expect(app.recordError).not.toHaveBeenCalled();
});

test("React Native renders each step of an import up to the preview", async () => {
  const app = await setUpSampleApp("admin");
  const file = { uri: "file:///cache/kerbs.csv", name: "kerbs.csv", mimeType: "text/csv" };
  app.device.files.pickDocument = async () => ({ ...file, byteCount: 100 });
  app.device.files.appendToForm = async () => undefined;
  await app.launch();

  for (const name of ["More", /^Import/, "Choose a file", "Next", /preview/i])
    await pressControl(name);

  expect(screen.getByText("Loose kerb")).toBeOnTheScreen();
});

test("an invitation link signs the invitee in with the invited role's tabs", async () => {
  const app = await setUpSampleApp();
  app.device.system.onLink = (handler) => {
    handler(app.server.state.mail[0]?.text ?? "");
    return () => undefined;
  };
  await app.launch();

  await fillField("Your name", "Sanne Visser");
  await pressControl("Accept invitation");

  expect(screen.getByRole("heading", { name: "Reports" })).toBeOnTheScreen();
});

test("an invited address that signs in by code is offered its invitation", async () => {
  const app = await setUpSampleApp();
  await app.launch();

  await fillField("Work e-mail", "sanne@example.com");
  await pressControl("Send code");
  await fillField("Sign-in code", app.server.state.codesByEmail.get("sanne@example.com") ?? "");

  expect(screen.getByText("Invited you as planner.")).toBeOnTheScreen();
});
