export interface Ringtone {
  /** The file name in `assets/ringtones`, without `.wav`. CallKit finds the bundled file by it. */
  id: string;
  name: string;
  assetId: number;
}

/** The first entry is the default. */
export const RINGTONES: readonly [Ringtone, ...Ringtone[]] = [
  { id: "lobby", name: "Lobby", assetId: require("@/assets/ringtones/lobby.wav") },
  { id: "glass", name: "Glass", assetId: require("@/assets/ringtones/glass.wav") },
  { id: "pulse", name: "Pulse", assetId: require("@/assets/ringtones/pulse.wav") },
  { id: "desk", name: "Desk phone", assetId: require("@/assets/ringtones/desk.wav") },
];
