import { useEffect } from "react";
import { View } from "react-native";

/** A stub of the SwiftUI and Compose sheets, whose dismissal event comes from native code. */
export function BottomSheet({ index, onClose, children }) {
  useEffect(() => {
    if (index === -1) onClose();
  }, [index, onClose]);
  return <View>{children}</View>;
}

export const BottomSheetView = View;
