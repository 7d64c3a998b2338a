import { type ReactNode, useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { SafeAreaFrameContext, SafeAreaInsetsContext } from "react-native-safe-area-context";

import { MAX_PHONE_WIDTH } from "./page-style";

const NOTCHED_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const CLASSIC_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };
const MIN_NOTCHED_HEIGHT = 700;

/** Reserves the space of a phone's status bar and home indicator. */
export function PhoneFrame({ children }: { children: ReactNode }) {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(
    () => ({ x: 0, y: 0, width: Math.min(width, MAX_PHONE_WIDTH), height }),
    [width, height],
  );
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={height >= MIN_NOTCHED_HEIGHT ? NOTCHED_INSETS : CLASSIC_INSETS}>
        {children}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
