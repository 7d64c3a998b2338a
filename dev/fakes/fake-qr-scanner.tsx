import { TextInput } from "react-native";

import type { QrScannerProps } from "@/lib/adapters/qr-scanner";

/** Reports text that is entered into it as a scanned code. */
export function FakeQrScanner({ onScan }: QrScannerProps) {
  return <TextInput accessibilityLabel="Fake QR scanner" onChangeText={onScan} />;
}
