import { Device } from "@care-chat/core";

import { platform } from "./platform";

/** This phone, tablet or browser tab. It outlives the screens, as Android's service does. */
export const device = new Device(platform);
