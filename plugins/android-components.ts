import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

type Attributes = { "android:name": string } & Record<string, string>;
type IntentFilter = AndroidConfig.Manifest.ManifestIntentFilter;

interface Component {
  $: Attributes;
  "intent-filter"?: IntentFilter[];
}

export function createIntentFilter(actionName: string): IntentFilter {
  return { action: [{ $: { "android:name": actionName } }] };
}

/** Replaces components of the same name, so that a repeated prebuild adds no duplicate. */
function mergeComponents<Existing extends { $: { "android:name": string } }>(
  existingComponents: Existing[] = [],
  components: Component[] = [],
): (Existing | Component)[] {
  const names = new Set(components.map((component) => component.$["android:name"]));
  return [...existingComponents.filter(({ $ }) => !names.has($["android:name"])), ...components];
}

export const withAndroidComponents: ConfigPlugin<{
  service?: Component[];
  receiver?: Component[];
}> = (config, { service, receiver }) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.service = mergeComponents(application.service, service);
    application.receiver = mergeComponents(application.receiver, receiver);
    return mod;
  });
