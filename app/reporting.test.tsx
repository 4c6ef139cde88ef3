import { screen } from "@testing-library/react-native";

import { type AppFixture, fillField, pressControl, setUpApp } from "@/dev/testing/app-fixture";
import { failWrites } from "@/dev/testing/sync-fixture";

const TITLE = "Sunken gully";

let app: AppFixture;

beforeEach(async () => {
  app = await setUpApp("inspector");
  await app.launch();
});

async function fillNewReport(title = TITLE): Promise<void> {
  await pressControl(/^(New|Create) report$/);
  await fillField("Title", title);
  await pressControl("Sewerage", "radio");
}

function queryReportRow() {
  return screen.queryByRole("button", { name: new RegExp(TITLE) });
}

describe("a report that is saved offline", () => {
  beforeEach(async () => {
    await app.setOnline(false);
    await fillNewReport();
    await pressControl(/^Take photo/);
    await pressControl("Save report");
  });

  test("is listed as a draft that waits to sync", () => {
    expect(queryReportRow()).toHaveTextContent(/Draft.*Waiting to sync/);
  });

  test("uploads once and gets its number after a reconnect", async () => {
    await app.setOnline(true);

    expect(app.server.getReports()).toMatchObject([{ title: TITLE, lat: 52.078, photos: [{}] }]);
    expect(queryReportRow()).toHaveTextContent(/#1/);
  });
});

test("invalid fields get their errors and keep the typed text", async () => {
  await pressControl(/^(New|Create) report$/);
  await fillField("Title", "ab");

  await pressControl("Save report");

  expect(screen.getByText("Enter a title of at least 3 characters.")).toBeOnTheScreen();
  expect(screen.getByText("Choose a category.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("ab");
});

test("without location permission, saving asks for a pick on the map", async () => {
  app.device.location.getPermission = async () => "denied";
  app.device.location.requestPermission = async () => "denied";
  await fillNewReport();

  await pressControl("Save report");

  expect(screen.getByText("Pick the location on the map.")).toBeOnTheScreen();
  expect(app.server.getReports()).toEqual([]);
});

describe("the sync sheet, for a report that the server refused", () => {
  beforeEach(async () => {
    app.network.getFault = failWrites({ status: 403, code: "forbidden" });
    await fillNewReport();
    await pressControl("Save report");
    app.network.getFault = () => undefined;
    await pressControl(/^Sync status/);
  });

  test("sends it on Retry", async () => {
    await pressControl("Retry");

    expect(app.server.getReports()).toMatchObject([{ title: TITLE }]);
    expect(screen.getByText("Everything is sent")).toBeOnTheScreen();
  });

  test("keeps it when Discard is not confirmed", async () => {
    await pressControl("Discard");

    await pressControl("Cancel");

    expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
  });

  test("removes it when Discard is confirmed", async () => {
    await pressControl("Discard");

    await pressControl("Discard");

    expect(queryReportRow()).toBeNull();
    expect(app.server.getReports()).toEqual([]);
  });
});
