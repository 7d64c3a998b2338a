import type { AppLifecycle } from "./app-lifecycle";
import type { Links } from "./links";
import type { NetworkStatus } from "./network-status";
import type { Permissions } from "./permissions";
import type { QrScanner } from "./qr-scanner";
import type { RandomSource } from "./random-source";
import type { KeyValueStorage, SecureStorage } from "./storage";
import type { Transport } from "./transport";

/** Everything that the app needs from its platform. An entry point passes it to `registerApp`. */
export interface Adapters {
  transport: Transport;
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  networkStatus: NetworkStatus;
  appLifecycle: AppLifecycle;
  permissions: Permissions;
  links: Links;
  QrScanner: QrScanner;
  randomSource: RandomSource;
}
