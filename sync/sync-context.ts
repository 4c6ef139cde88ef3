import type { ApiClient } from "@/api/client";
import type { Database } from "@/database/database";
import type { DeviceServices } from "@/device/device-services";
import type { SystemService } from "@/device/system";
import type { SyncNotice } from "@/domain/sync-notice";

export type SyncListener = {
  /** The replica or the outbox changed. */
  onDataChange: (cause: "user" | "server") => void;
  /** A pull completed, or the result of `getActivity` changed. */
  onStatusChange: () => void;
  onNotice: (notice: SyncNotice) => void;
  /** An error that is not the network's or the server's, such as a full disk. */
  onError: (error: unknown) => void;
};

/** What the parts of one member's sync engine share. */
export type SyncContext = {
  userId: string;
  api: ApiClient;
  database: Database;
  files: DeviceServices["files"];
  createUuid: SystemService["createUuid"];
  /** The phone's clock in milliseconds, which may be wrong. */
  getDeviceTime: () => number;
  listener: SyncListener;
  /** Aborted when the engine stops. */
  signal: AbortSignal;
};
