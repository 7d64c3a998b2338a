import { Platform } from "react-native";

/** Names the kind of phone, for the administrator's list of a user's devices. */
export function getDeviceName(): string | undefined {
  if (Platform.OS === "android") return Platform.constants.Model;
  return Platform.OS === "ios" ? "iPhone" : undefined;
}
