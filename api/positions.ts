import type { ApiClient } from "@/api/client";
import type { Coordinates, Schemas } from "@/domain/types";

export type MemberPosition = Schemas["PositionResponse"];

export async function fetchPositions(api: ApiClient): Promise<MemberPosition[]> {
  return (await api.get<Schemas["PositionListResponse"]>("/positions")).data.items;
}

export async function sendPosition(api: ApiClient, { lat, lng }: Coordinates): Promise<void> {
  await api.post("/positions", { lat, lng } satisfies Schemas["PositionRequest"]);
}
