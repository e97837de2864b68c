import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";

import { App } from "@/App";
import { deviceServices } from "@/services/device/deviceServices";

function DeviceApp(): ReactElement {
  return <App services={deviceServices} />;
}

void preventAutoHideAsync();
registerRootComponent(DeviceApp);
