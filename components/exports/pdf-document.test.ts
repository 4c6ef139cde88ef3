import type { ExportedReport } from "@/api/exports";
import { type PdfContext, renderPdfHtml } from "@/components/exports/pdf-document";
import { DEFAULT_EXPORT_FILTERS } from "@/domain/export-filters";
import type { PdfContent } from "@/hooks/use-export";

const REPORT: ExportedReport = {
  number: 1,
  reference: null,
  title: "Pothole",
  description: "",
  category: "sewerage",
  priority: "normal",
  status: "new",
  projectCode: null,
  projectName: null,
  assigneeName: null,
  dueDate: null,
  lat: 52.09,
  lng: 5.12,
  accuracyM: null,
  creatorName: "Amira Haddad",
  createdAt: "2027-02-28T23:30:00Z",
  completedAt: null,
  firstPhotoId: null,
  afterPhotoId: null,
};

function render(content: Partial<PdfContent>, context: Partial<PdfContext> = {}): string {
  return renderPdfHtml(
    { parts: [[REPORT]], partIndex: 0, logoUri: null, photoUriById: new Map(), ...content },
    {
      language: "en",
      organisation: { name: "Test Roads", timeZone: "Europe/Amsterdam" },
      filters: DEFAULT_EXPORT_FILTERS,
      projectName: null,
      now: new Date("2027-03-10T12:00:00Z"),
      ...context,
    },
  );
}

test("markup in users' text stays text", () => {
  const text = "<script>alert(1)</script>";
  const report = { ...REPORT, title: text, description: text, assigneeName: text, reference: text };

  const html = render(
    { parts: [[report]] },
    { organisation: { name: text, timeZone: "UTC" }, projectName: text },
  );

  expect(html).not.toContain("<script>");
  expect(html).toContain("&lt;script&gt;");
});

test("the first photo comes before the after photo", () => {
  const report = { ...REPORT, firstPhotoId: "a", afterPhotoId: "b" };
  const photoUriById = new Map(Object.entries({ a: "data:first", b: "data:after" }));

  expect(render({ parts: [[report]], photoUriById })).toMatch(/data:first.*Before.*data:after/s);
});

test("a photo that was removed leaves no broken image", () => {
  const report = { ...REPORT, firstPhotoId: "a" };

  const html = render({ parts: [[report]], photoUriById: new Map([["a", null]]) });

  expect(html).not.toContain("<img");
});

test("a part is numbered and lists only its own reports", () => {
  const html = render({ parts: [[REPORT], [{ ...REPORT, title: "Gully" }]], partIndex: 1 });

  expect(html).toContain("Part 2 of 2");
  expect(html).toContain("Gully");
  expect(html).not.toContain("Pothole");
});

test("a Dutch document has Dutch dates in the organisation's time zone", () => {
  expect(render({}, { language: "nl" })).toContain("1 maart 2027");
});
