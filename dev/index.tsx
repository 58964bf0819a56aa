import { App } from "@bookbag/mobile/src/App";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";

// The native modules throw when a browser loads them, so they cannot be imported statically.
const { createDevServices }: typeof import("./src/services/phone") =
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  Platform.OS === "web" ? require("./src/services/browser") : require("./src/services/phone");

const services = createDevServices();

registerRootComponent(() => <App services={services} />);
