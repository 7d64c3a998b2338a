import { useWindowDimensions } from "react-native";

/** The window's width divided by the system's font scale: a measure of how much text fits a line. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
