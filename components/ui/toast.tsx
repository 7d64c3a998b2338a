import { Toaster } from "sonner-native";

import { ColorSchemeContext } from "@/hooks/use-colors";
import { palettes } from "@/theme.config";

import { Icon } from "./icon";

const colors = palettes.dark;

/** Shows sonner-native's toasts. They are dark in both themes, to stand apart from cards. */
export function ToastHost() {
  return (
    <ColorSchemeContext value="dark">
      <Toaster
        theme="dark"
        position="top-center"
        icons={{
          success: <Icon name="checkCircle" size={20} color="success" />,
          error: <Icon name="error" size={20} color="danger" />,
          warning: <Icon name="warning" size={20} color="warning" />,
          info: <Icon name="info" size={20} color="primary" />,
        }}
        toastOptions={{
          style: { backgroundColor: colors.control, borderColor: colors.outline, borderWidth: 1 },
          titleStyle: { color: colors.foreground, fontSize: 15 },
          descriptionStyle: { color: colors.muted },
          actionButtonStyle: {
            minHeight: 44,
            justifyContent: "center",
            borderWidth: 0,
            backgroundColor: colors.control,
          },
          actionButtonTextStyle: { color: colors.primary, fontSize: 15 },
        }}
      />
    </ColorSchemeContext>
  );
}
