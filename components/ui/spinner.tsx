import { ActivityIndicator } from "react-native";

import { useColors, type ColorToken } from "@/hooks/use-colors";

interface SpinnerProps {
  color?: ColorToken;
  size?: "small" | "large";
}

export function Spinner({ color = "muted", size = "small" }: SpinnerProps) {
  return <ActivityIndicator aria-label="Loading" color={useColors()[color]} size={size} />;
}
