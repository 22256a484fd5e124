import { registerRootComponent } from "expo";

import { App } from "./src/App";
import { device } from "./src/lib/device";

void device.start();
registerRootComponent(App);
