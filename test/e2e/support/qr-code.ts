import { execFileSync } from "node:child_process";
import path from "node:path";

import { SERVER_DIRECTORY } from "./processes";

/** A PNG for `setInputFiles`, drawn by segno, as the console's QR codes are. */
export function createQrCodeImage(text: string) {
  const buffer = execFileSync(path.join(SERVER_DIRECTORY, ".venv/bin/python"), [
    "-c",
    "import segno, sys; segno.make(sys.argv[1]).save(sys.stdout.buffer, kind='png', scale=6)",
    text,
  ]);
  return { name: "setup-code.png", mimeType: "image/png", buffer };
}
