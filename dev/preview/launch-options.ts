import { LOCAL_SERVER_PORT } from "../local-transport";

const SERVER_KEY = "preview.server";

export interface LaunchOptions {
  /** The local server's URL, from `?server=`. It is remembered for the tab. */
  serverUrl: string;
  /** The link that opened the app, from `?link=`. */
  link: string | null;
  parameters: URLSearchParams;
}

/** Reads the page's query string and removes it, so that a reload does not open the link again. */
export function consumeLaunchOptions(): LaunchOptions {
  const parameters = new URLSearchParams(location.search);
  history.replaceState(null, "", location.pathname);
  const serverUrl =
    parameters.get("server") ??
    sessionStorage.getItem(SERVER_KEY) ??
    `http://localhost:${LOCAL_SERVER_PORT}`;
  sessionStorage.setItem(SERVER_KEY, serverUrl);
  return { serverUrl, link: parameters.get("link"), parameters };
}
