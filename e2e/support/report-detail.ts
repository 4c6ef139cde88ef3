import type { Locator, Page } from "@playwright/test";

import { PREVIEW_URL } from "@/e2e/support/environment";
import { expect } from "@/e2e/support/fixtures";
import type { Phone } from "@/e2e/support/phone";
import type { TestReport } from "@/e2e/support/records";

/** Launches the app on the report, as a tapped push does. */
export async function openReportDetail(phone: Phone, report: TestReport): Promise<Phone> {
  await phone.page.goto(`${PREVIEW_URL}/?push=${report.id}`);
  await expect(phone.page.getByRole("heading", { name: `#${report.number}` })).toBeVisible();
  return phone;
}

export function getButton(page: Page, name: string): Locator {
  return page.getByRole("button", { name, exact: true });
}

export function getStatusBadge(page: Page): Locator {
  return page.getByTestId("report-status");
}

export async function sendComment(page: Page, body: string): Promise<void> {
  await getButton(page, "Write a comment").click();
  await page.getByRole("textbox", { name: "Comment" }).fill(body);
  await getButton(page, "Send comment").click();
}
