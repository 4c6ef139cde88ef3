import type { Page } from "@playwright/test";

/** Opens the screen whose row on the More tab starts with `title`. */
export async function openMoreEntry(page: Page, title: string): Promise<void> {
  await page.getByRole("tab", { name: "More" }).click();
  await page.getByRole("button", { name: new RegExp(`^${title} `) }).click();
}
