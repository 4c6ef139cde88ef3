import { registerRootComponent } from "expo";

import { App } from "@/app/app";
import { createBrowserDevice } from "@/dev/stand-ins/browser-device";

void createBrowserDevice().then((device) => registerRootComponent(() => <App device={device} />));
