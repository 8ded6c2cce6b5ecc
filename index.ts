import { registerRootComponent } from "expo";

import { App } from "@/app/App";
import { registerPlaybackService } from "@/src/services/session";

registerPlaybackService();
registerRootComponent(App);
