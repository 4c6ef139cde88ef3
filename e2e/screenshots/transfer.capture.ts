import { type App, test } from "@/e2e/screenshots/fixtures";
import { buildCsv, importCsv } from "@/e2e/support/imports";

const CSV = `ID,Title,Priority,Date,Lat,Lng
WB-71,Kerb broken,P1,4/3/2024,52.09,5.12
WB-72,Gully blocked,high,5/3/2024,52.10,5.13
WB-73,Lamp out,low,6/3/2024,,
WB-74,,low,7/3/2024,52.08,5.15
`;

async function pickFile(app: App, content: string): Promise<void> {
  const chooser = app.page.waitForEvent("filechooser");
  await app.tap("imports.file.pick");
  const file = { name: "open-work.csv", mimeType: "text/csv", buffer: Buffer.from(content) };
  await (await chooser).setFiles(file);
}

test("exports", async ({ openApp }) => {
  const app = await openApp("manager");
  await app.openMoreEntry("common.more.exports");
  await app.capture("exports", 2);
  await app.tap("exports.periodLabel");
  await app.capture("exports-period-sheet");
  await app.tap("exports.period.custom", "radio");
  await app.capture("exports-custom-period");
});

test("import", async ({ openApp, organisation }) => {
  const app = await openApp(organisation.admin);
  await app.openMoreEntry("common.more.imports");
  await app.capture("imports-file");
  await pickFile(app, `${CSV}"WB-75,Stray quote\n`);
  await app.page.getByRole("alert").waitFor();
  await app.capture("imports-file-error");

  await pickFile(app, CSV);
  await app.waitForText("imports.columns.description");
  await app.capture("imports-columns", 2);
  await app.tap("imports.next");
  await app.waitForText("imports.values.description");
  await app.capture("imports-values", 2);
  await app.tap("imports.values.showPreview");
  await app.waitForText("imports.questions.dayFirst");
  await app.capture("imports-question");
  await app.page.getByRole("radio", { name: app.t("imports.questions.dayFirst") }).click();
  const confirmation = app.t("imports.preview.confirm", { count: 3, formattedCount: 3 });
  await app.page.getByRole("button", { name: confirmation }).click({ trial: true });
  await app.capture("imports-preview", 3);
  await app.tapNamed(confirmation);
  await app.waitForText("imports.result.overline");
  await app.capture("imports-result");
});

test("a PDF in parts", async ({ openApp, organisation }) => {
  await importCsv(organisation.admin, buildCsv(501));
  const app = await openApp(organisation.admin);
  await app.openMoreEntry("common.more.exports");
  await app.tapNamed(/501/);
  await app.capture("exports-parts-sheet");
});
