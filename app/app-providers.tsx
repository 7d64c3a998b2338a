import { QueryClientProvider } from "@tanstack/react-query";
import type { ComponentType, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ThemeProvider } from "@/components/ui/theme-provider";
import { ToastHost } from "@/components/ui/toast";
import { ServicesContext } from "@/hooks/use-services";
import type { Services } from "@/lib/services";

/** A component that provides the safe-area insets and frame to its children. */
export type ScreenFrame = ComponentType<{ children: ReactNode }>;

interface AppProvidersProps {
  services: Services;
  Frame?: ScreenFrame;
  children: ReactNode;
}

export function AppProviders({ services, Frame = SafeAreaProvider, children }: AppProvidersProps) {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <GestureHandlerRootView>
          <Frame>
            <KeyboardProvider>
              <ThemeProvider>
                {children}
                <ToastHost />
              </ThemeProvider>
            </KeyboardProvider>
          </Frame>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
