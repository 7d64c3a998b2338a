import { Image } from "react-native";

export function AppLogo({ size }: { size: number }) {
  return (
    <Image
      aria-hidden
      source={require("@/assets/splash-icon.png")}
      style={{ width: size, height: size }}
    />
  );
}
