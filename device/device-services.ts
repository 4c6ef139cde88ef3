import type { ConnectivityService } from "@/device/connectivity";
import type { CrashReporter } from "@/device/crash-reporter";
import type { DatePicker } from "@/device/date-picker";
import type { FileService } from "@/device/files";
import type { KeyValueStorage } from "@/device/key-value-storage";
import type { LocationService } from "@/device/location";
import type { MapService } from "@/device/map";
import type { PasskeyService } from "@/device/passkeys";
import type { PhotoService } from "@/device/photos";
import type { PushGatewayFactory } from "@/device/push-gateway";
import type { SharingService } from "@/device/sharing";
import type { SqliteService } from "@/device/sqlite";
import type { SystemService } from "@/device/system";

/** Everything that the app needs from the phone. An entry point passes it to `<App>`. */
export type DeviceServices = {
  apiUrl: string;
  sqlite: SqliteService;
  /** The keychain. On iOS it survives a reinstall. */
  secureStorage: KeyValueStorage;
  /** Plain storage that a reinstall erases. */
  preferences: KeyValueStorage;
  files: FileService;
  photos: PhotoService;
  location: LocationService;
  map: MapService;
  createPushGateway: PushGatewayFactory;
  passkeys: PasskeyService;
  sharing: SharingService;
  DatePicker: DatePicker;
  connectivity: ConnectivityService;
  system: SystemService;
  crashReporter: CrashReporter;
};
