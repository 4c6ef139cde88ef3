import "@/device/native/intl-polyfills";

import { registerRootComponent } from "expo";

import { App } from "@/app/app";
import { createPollingPushGateway } from "@/dev/phone/polling-push-gateway";
import { createNativeDevice } from "@/device/native/native-device";

const nativeDevice = createNativeDevice();
const device = {
  ...nativeDevice,
  createPushGateway: createPollingPushGateway(nativeDevice.apiUrl),
};

registerRootComponent(() => <App device={device} />);
