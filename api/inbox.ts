import type { ApiClient } from "@/api/client";
import type { Schemas } from "@/domain/types";

export type InboxItem = Schemas["InboxItemResponse"];
export type InboxPage = Schemas["InboxPageResponse"];
export type InboxSelection = Schemas["MarkReadRequest"];

export async function fetchInboxPage(api: ApiClient, beforeId: number | null): Promise<InboxPage> {
  return (await api.get<InboxPage>("/inbox", { params: { beforeId } })).data;
}

export async function fetchUnreadCount(api: ApiClient): Promise<number> {
  return (await api.get<Schemas["UnreadCountResponse"]>("/inbox/unread-count")).data.unreadCount;
}

export async function markInboxRead(api: ApiClient, selection: InboxSelection): Promise<void> {
  await api.post("/inbox/read", selection);
}
