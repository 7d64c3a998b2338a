import interFont from "@fontsource-variable/inter/files/inter-latin-wght-normal.woff2";
import { Asset } from "expo-asset";

export const MAX_PHONE_WIDTH = 430;

// The transform confines modals to the body. Icons set their font inline, so they keep it.
// "html > body" outranks the reset of Tailwind, which Metro can add later.
// The back button gets the size that it has in a phone's native header.
const PAGE_CSS = `
  html { background: dimgray; }
  html > body { max-width: ${MAX_PHONE_WIDTH}px; margin: 0 auto; transform: translateZ(0); }
  :is(body, aside) :is(:not([style*="font-family"]), [style*="system-ui"]) {
    font-family: Inter, sans-serif !important;
    letter-spacing: -0.011em;
  }
  * { scrollbar-width: none; }
  input, textarea { outline: none; }
  textarea { field-sizing: content; }
  div:has(> input[role="switch"]) > div:nth-of-type(2) {
    background-color: white !important;
  }
  h1[aria-level="1"] { max-width: calc(min(100vw, ${MAX_PHONE_WIDTH}px) - 112px); }
  a[aria-label$=", back"], [aria-label="Go back"]:has(img) {
    min-width: 44px;
    min-height: 44px;
    margin: 0 4px !important;
    align-items: center;
    justify-content: center;
  }
  [data-vaul-overlay] { background: none !important; }
  [data-vaul-drawer] {
    outline: none;
    padding-top: 8px !important;
    border-radius: 24px 24px 0 0 !important;
    box-shadow: 0 0 0 200vmax rgb(0 0 0 / 50%);
  }
`;

/** Gives the page a phone's width, and a typeface close to a phone's system font. */
export function applyPageStyle(): void {
  const fontUrl = Asset.fromModule(interFont).uri;
  document.fonts.add(new FontFace("Inter", `url("${fontUrl}")`, { weight: "100 900" }));
  document.head.append(Object.assign(document.createElement("style"), { textContent: PAGE_CSS }));
}
