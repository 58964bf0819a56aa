import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { App } from "./src/App";
import { createNativeServices } from "./src/services/native";

const services = createNativeServices();

void preventAutoHideAsync();
registerRootComponent(() => <App services={services} />);
