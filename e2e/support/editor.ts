import type { Locator, Page } from "@playwright/test";

import { expect } from "@/e2e/support/fixtures";

export type EditorControls = Record<"title" | "camera" | "gallery" | "pin" | "save", Locator>;

export function getEditorControls(page: Page): EditorControls {
  return {
    title: page.getByRole("textbox", { name: "Title", exact: true }),
    camera: page.getByRole("button", { name: "Take photo" }),
    gallery: page.getByRole("button", { name: "Choose from gallery" }),
    pin: page.getByRole("button", { name: "Adjust location" }),
    save: page.getByRole("button", { name: /^Save (report|changes|and send again)$/ }),
  };
}

/** Starts on the Reports tab. */
export async function openNewReport(page: Page): Promise<EditorControls> {
  await page
    .getByRole("button", { name: /^(New|Create) report$/ })
    .first()
    .click();
  return getEditorControls(page);
}

/** Opens a new report and enters the required fields, except the location. */
export async function fillNewReport(
  page: Page,
  title: string,
  category = "Sewerage",
): Promise<EditorControls> {
  const editor = await openNewReport(page);
  await editor.title.fill(title);
  await page.getByRole("radio", { name: category }).click();
  return editor;
}

/** Waits for a location, saves, and waits until the editor has closed. */
export async function saveReport(editor: EditorControls): Promise<void> {
  await expect(editor.pin).toBeVisible();
  await editor.save.click();
  await expect(editor.save).toBeHidden();
}

/** Taps the full-screen map off centre, and confirms the pin. */
export async function placePin(page: Page): Promise<void> {
  const picker = page.getByRole("dialog", { name: "Pick the location" });
  await picker.getByTestId("map").click({ position: { x: 100, y: 200 } });
  await picker.getByRole("button", { name: "Use this location" }).click();
  await expect(picker).toBeHidden();
}

export async function dragBy(page: Page, target: Locator, x: number, y: number): Promise<void> {
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error("The drag target is not visible");
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 10 });
  await page.mouse.up();
}

export function getEditorPhoto(page: Page, number: number): Locator {
  return page.getByRole("button", { name: `Photo ${number}`, exact: true });
}
