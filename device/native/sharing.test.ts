import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import { sharing } from "@/device/native/sharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async ({ html = "" } = {}) => {
    const file = new File(Paths.cache, "4f1c.pdf");
    file.create();
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  });
});

test("prints on A4", async () => {
  await sharing.printToPdf("<p>Report</p>", "reports.pdf");

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842 }),
  );
});

test("replaces an earlier PDF of the same name", async () => {
  await sharing.printToPdf("first", "reports.pdf");

  await sharing.printToPdf("second", "reports.pdf");

  expect(await new File(Paths.cache, "reports.pdf").text()).toBe("second");
});
