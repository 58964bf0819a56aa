import { withAppDelegate, withGradleProperties, withPodfile, type ConfigPlugin } from "expo/config-plugins";

/** Android's AsyncStorage holds 6 MB by default, which a large plan's cache can exceed. */
export const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    const key = "AsyncStorage_db_size_in_MB";
    const otherEntries = mod.modResults.filter((entry) => entry.type !== "property" || entry.key !== key);
    mod.modResults = [...otherEntries, { type: "property", key, value: "50" }];
    return mod;
  });

/**
 * Firebase's default, Swift Package Manager, needs dynamic frameworks, and ML Kit's are static.
 * Firebase's own plugin has this option, but its pods are linked even in a build without that plugin.
 */
export const withFirebaseCocoaPods: ConfigPlugin = (config) =>
  withPodfile(config, (mod) => {
    const setting = "$RNFirebaseDisableSPM = true";
    if (!mod.modResults.contents.includes(setting)) mod.modResults.contents = `${setting}\n${mod.modResults.contents}`;
    return mod;
  });

/** Firebase's plugin does not recognise this SDK's AppDelegate, and skips the call with only a warning. */
export const withFirebaseStartup: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const call = "FirebaseApp.configure()";
    const anchor = "let delegate = ReactNativeDelegate()";
    const { contents } = mod.modResults;
    if (!contents.includes(anchor)) throw new Error(`AppDelegate.swift does not contain "${anchor}"`);
    if (!contents.includes(call)) mod.modResults.contents = contents.replace(anchor, `${call}\n    ${anchor}`);
    return mod;
  });
