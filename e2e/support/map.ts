import type { Locator, Page } from "@playwright/test";

import type { Coordinates } from "@/domain/types";
import type { TestMember, TestOrganisation } from "@/e2e/support/members";

export async function openMapTab(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Map" }).click();
}

export function getMarkers(page: Page): Locator {
  return page.getByTestId("map-marker");
}

/** Turns on the organisation's switch and the member's. */
export async function allowSharing(
  organisation: TestOrganisation,
  member: TestMember,
): Promise<void> {
  await organisation.admin.api.PATCH("/organisation", { body: { locationSharing: true } });
  await member.api.PATCH("/me", { body: { shareLocation: true } });
}

export async function sharePosition(
  organisation: TestOrganisation,
  member: TestMember,
  coordinates: Coordinates,
): Promise<void> {
  await allowSharing(organisation, member);
  await member.api.POST("/positions", { body: coordinates });
}
