import { execFileSync } from "node:child_process";

import { PYTHON_PATH } from "./processes";

/** A PNG for `setInputFiles`, drawn by segno, as the console's QR codes are. */
export function createQrCodeImage(text: string) {
  const buffer = execFileSync(PYTHON_PATH, [
    "-c",
    "import segno, sys; segno.make(sys.argv[1]).save(sys.stdout.buffer, kind='png', scale=6)",
    text,
  ]);
  return { name: "setup-code.png", mimeType: "image/png", buffer };
}
