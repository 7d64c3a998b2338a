import type { ComponentType } from "react";

export interface QrScannerProps {
  /** Called for each decoded frame, so the same `text` can arrive many times. */
  onScan(text: string): void;
}

/** A camera view that fills its parent. The caller obtains the camera permission first. */
export type QrScanner = ComponentType<QrScannerProps>;
