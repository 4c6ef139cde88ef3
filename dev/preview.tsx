import { registerRootComponent } from "expo";
import { enableScreens } from "react-native-screens";

import { App } from "@/app/app";
import { createBrowserDevice } from "@/dev/stand-ins/browser-device";
import { keepCoveredScreensLaidOut } from "@/dev/stand-ins/covered-screens";

// The default on a phone: inactive tabs are detached, so that they cannot take the focus.
enableScreens();
keepCoveredScreensLaidOut();

void createBrowserDevice().then((device) => registerRootComponent(() => <App device={device} />));
