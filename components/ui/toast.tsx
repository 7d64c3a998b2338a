import { useContext } from "react";
import { Toaster } from "sonner-native";

import { ColorSchemeContext, useColors } from "@/hooks/use-colors";

import { Icon } from "./icon";

/** Shows the toasts of sonner-native's `toast` function in the app's colors. */
export function ToastHost() {
  const colors = useColors();
  return (
    <Toaster
      theme={useContext(ColorSchemeContext)}
      position="top-center"
      icons={{
        success: <Icon name="checkCircle" size={20} color="success" />,
        error: <Icon name="error" size={20} color="danger" />,
        warning: <Icon name="warning" size={20} color="warning" />,
        info: <Icon name="info" size={20} color="primary" />,
      }}
      toastOptions={{
        style: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
        titleStyle: { color: colors.foreground, fontSize: 15 },
        descriptionStyle: { color: colors.muted },
        actionButtonStyle: { minHeight: 44, justifyContent: "center", borderColor: colors.outline },
        actionButtonTextStyle: { color: colors.primary },
      }}
    />
  );
}
