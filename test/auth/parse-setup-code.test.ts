import { parseSetupCode } from "@/lib/auth/parse-setup-code";

const CODE = { server: "https://phone.example.com", token: "a-B_c+9" };
const JSON_TEXT = JSON.stringify(CODE);
const ENCODED = encodeURIComponent(JSON_TEXT);
const WEB_LINK = `https://phone.example.com/setup#code=${ENCODED}`;

const createCode = (server) => JSON.stringify({ ...CODE, server });

describe("parseSetupCode", () => {
  it.each([
    ["JSON", JSON_TEXT],
    ["indented JSON", JSON.stringify(CODE, null, 2)],
    ["JSON with unknown fields", JSON.stringify({ ...CODE, version: 2 })],
    ["an app link", `deskline://setup?code=${ENCODED}`],
    ["a web link", WEB_LINK],
    ["a web link without its scheme", WEB_LINK.replace("https://", "")],
    ["a link in a forwarded mail", `> ${WEB_LINK.slice(0, 60)}\n> ${WEB_LINK.slice(60)}`],
    [
      "a link that a mail filter rewrote",
      `https://filter.example.com/?url=${encodeURIComponent(WEB_LINK)}&data=05%7C02`,
    ],
    ["a link with other parameters", `deskline://setup?utm=mail&code=${ENCODED}&a=b`],
    ["a link with a capitalized scheme", `Deskline://setup?code=${ENCODED}`],
    ["a link that a browser decoded", `https://phone.example.com/setup#code=${JSON_TEXT}`],
    ["a link with form-encoded spaces", `deskline://setup?code=${ENCODED.replace("%2C", "%2C+")}`],
    ["a link with invisible characters", `\ufeff\u200e deskline://setup?code=${ENCODED}\u200b\n`],
    ["a wrapped link", `deskline://setup?code=${ENCODED.slice(0, 31)}\r\n ${ENCODED.slice(31)}`],
    ["a link within a sentence", `Open <deskline://setup?code=${ENCODED}>. Thanks!`],
    ["a server with a trailing slash", createCode("https://phone.example.com/")],
    ["a server in upper case", createCode("HTTPS://Phone.Example.com")],
  ])("accepts %s", (_, text) => {
    expect(parseSetupCode(text)).toEqual(CODE);
  });

  it.each(["https://phone.example.com:8443/deskline", "https://10.0.0.5", "https://[fd00::1]"])(
    "keeps the server %s",
    (server) => {
      expect(parseSetupCode(createCode(server)).server).toBe(server);
    },
  );

  it.each(["http://phone.example.com", "http://localhost:8000", "ftp://phone.example.com"])(
    "rejects the insecure server %s",
    (server) => {
      expect(() => parseSetupCode(createCode(server))).toThrow(
        expect.objectContaining({ reason: "insecure_server" }),
      );
    },
  );

  it.each([
    ["empty text", ""],
    ["another QR code", "WIFI:S:Office;T:WPA;P:secret;;"],
    ["a link without a code", "deskline://setup"],
    ["a truncated link", `deskline://setup?code=${ENCODED.slice(0, -9)}`],
    ["invalid percent encoding", "deskline://setup?code=%7B%E0%A4%7D"],
    ["a JSON array", "[]"],
    ["a missing token", JSON.stringify({ server: CODE.server })],
    ["a blank token", JSON.stringify({ ...CODE, token: " " })],
    ["a numeric token", JSON.stringify({ ...CODE, token: 7 })],
    ["a server without a scheme", createCode("phone.example.com")],
    ["a server without a host", createCode("https://")],
    ["a server with credentials", createCode("https://phone.example.com@other.example.com")],
    ["a server with a query", createCode("https://phone.example.com?a=b")],
    ["a port above 65535", createCode("https://phone.example.com:70000")],
    ["oversized text", JSON.stringify({ ...CODE, token: "a".repeat(1_000_000) })],
  ])("rejects %s as malformed", (_, text) => {
    expect(() => parseSetupCode(text)).toThrow(expect.objectContaining({ reason: "malformed" }));
  });
});
