import { CameraView } from "expo-camera";
import { StyleSheet } from "react-native";

import type { QrScannerProps } from "@/lib/adapters/qr-scanner";

export function CameraQrScanner({ onScan }: QrScannerProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}
