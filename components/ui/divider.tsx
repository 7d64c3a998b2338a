import { memo } from "react";
import { StyleSheet, View } from "react-native";

export const Divider = memo(function Divider({ className = "" }: { className?: string }) {
  return <View className={`bg-border ${className}`} style={{ height: StyleSheet.hairlineWidth }} />;
});
