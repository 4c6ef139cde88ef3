import axios from "axios";

import type { Schemas } from "@/domain/types";
import type { TestMember } from "@/e2e/support/members";

const OPTIONS: Schemas["ImportOptions"] = {
  columns: { title: 0, lat: 1, lng: 2 },
  defaults: { title: "Untitled", category: "road_maintenance", priority: "normal", status: "new" },
};

/** Creates many reports at once, from a CSV whose columns are title, latitude and longitude. */
export async function importCsv(author: TestMember, csv: string): Promise<void> {
  const form = new FormData();
  form.append("options", JSON.stringify(OPTIONS));
  form.append("file", new File([csv], "reports.csv"));
  const headers = { Authorization: `Bearer ${author.accessToken}` };
  await axios.post(`${author.apiUrl}/imports`, form, { headers });
}

export function buildCsv(rowCount: number): string {
  return "Title,Lat,Lng\n" + "Pothole,52.1,5.1\n".repeat(rowCount);
}
