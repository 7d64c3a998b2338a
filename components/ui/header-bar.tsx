import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Divider } from "./divider";
import { IconButton } from "./icon-button";

/** A native header cannot shorten a two-line title between a back button and two actions. */
export function HeaderBar({ children }: { children?: ReactNode }) {
  const navigation = useNavigation();
  return (
    <View>
      <View className="min-h-14 flex-row items-center pl-1 pr-2">
        <IconButton
          icon="back"
          label="Back"
          color="foreground"
          onPress={() => navigation.goBack()}
        />
        {children}
      </View>
      <Divider />
    </View>
  );
}
