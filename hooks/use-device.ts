import { createContext, use } from "react";

import type { DeviceServices } from "@/device/device-services";

export const DeviceContext = createContext<DeviceServices | null>(null);

export function useDevice(): DeviceServices {
  const device = use(DeviceContext);
  if (!device) throw new Error("useDevice requires a DeviceContext provider");
  return device;
}
