import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { App } from "./src/App";
import { refreshInBackground } from "./src/background/refreshInBackground";
import { createNativeServices } from "./src/services/native";
import { defineBackgroundRefresh } from "./src/services/native/backgroundRefresh";

const services = createNativeServices();
defineBackgroundRefresh(() => refreshInBackground(services));

void preventAutoHideAsync();
registerRootComponent(() => <App services={services} />);
