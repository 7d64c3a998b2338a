import decodeQrCode from "jsqr";
import { type CSSProperties, useState } from "react";

import type { QrScannerProps } from "@/lib/adapters/qr-scanner";

const PANEL_STYLE: CSSProperties = {
  position: "absolute",
  inset: 0,
  display: "grid",
  placeContent: "center",
  textAlign: "center",
  font: "15px Inter",
  color: "white",
  background: "radial-gradient(dimgray, black)",
};

async function readQrCode(file: File): Promise<string | undefined> {
  const image = new Image();
  image.src = URL.createObjectURL(file);
  await image.decode().finally(() => URL.revokeObjectURL(image.src));
  const { width, height } = image;
  const context = new OffscreenCanvas(width, height).getContext("2d");
  if (!context) return undefined;
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.drawImage(image, 0, 0);
  return decodeQrCode(context.getImageData(0, 0, width, height).data, width, height)?.data;
}

/** Simulates the camera: it decodes an image file that the user chooses. */
export function PreviewQrScanner({ onScan }: QrScannerProps) {
  const [hint, setHint] = useState("Choose an image of a QR code");

  async function scanFile(input: HTMLInputElement) {
    const file = input.files?.[0];
    const text = file && (await readQrCode(file).catch(() => undefined));
    input.value = "";
    if (text) onScan(text);
    else setHint("No QR code in that image. Choose another");
  }

  return (
    <label style={PANEL_STYLE}>
      {hint}
      <input
        type="file"
        accept="image/*"
        aria-label="QR code image"
        style={{ position: "absolute", inset: 0, opacity: 0, cursor: "pointer" }}
        onChange={(event) => void scanFile(event.currentTarget)}
      />
    </label>
  );
}
