import "@/device/native/intl-polyfills";

import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/app/app";
import { createNativeDevice } from "@/device/native/native-device";

const device = createNativeDevice();

registerRootComponent(() => createElement(App, { device }));
