import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { App } from "./src/App";
import { refreshReminders } from "./src/features/reminders/refreshReminders";
import { createNativeServices } from "./src/services/native";
import { defineBackgroundRefresh } from "./src/services/native/backgroundRefresh";

const services = createNativeServices();
defineBackgroundRefresh(() => refreshReminders(services));

void preventAutoHideAsync();
registerRootComponent(() => <App services={services} />);
