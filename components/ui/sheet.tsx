import { BottomSheet, BottomSheetView } from "@expo/ui/community/bottom-sheet";
import { useContext, useState, type ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { ColorSchemeContext, useColors } from "@/hooks/use-colors";

import { Text } from "./text";
import { ThemeProvider } from "./theme-provider";

const MAX_HEIGHT_RATIO = 0.8;

export interface SheetProps {
  isVisible: boolean;
  title?: string;
  /** Called once the sheet is off screen, after a swipe or after `isVisible` became false. */
  onClose: () => void;
  children: ReactNode;
}

/** The platform's bottom sheet, as high as its content. Long lists belong on a modal route. */
export function Sheet({ isVisible, title, onClose, children }: SheetProps) {
  const scheme = useContext(ColorSchemeContext);
  const colors = useColors();
  const { height: windowHeight } = useWindowDimensions();
  // The sheet stays mounted through its closing animation.
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);
  if (!isMounted) return null;

  return (
    <BottomSheet
      index={isVisible ? 0 : -1}
      enablePanDownToClose
      backgroundStyle={{ backgroundColor: colors.background, padding: 0 }}
      onClose={() => {
        setIsMounted(false);
        onClose();
      }}
    >
      <BottomSheetView>
        <ThemeProvider scheme={scheme} className="">
          <ScrollView bounces={false} style={{ maxHeight: windowHeight * MAX_HEIGHT_RATIO }}>
            <View className="gap-4 px-4 pb-6 pt-3">
              {title ? (
                <Text role="heading" variant="heading" numberOfLines={2} className="text-center">
                  {title}
                </Text>
              ) : null}
              {children}
            </View>
          </ScrollView>
        </ThemeProvider>
      </BottomSheetView>
    </BottomSheet>
  );
}
