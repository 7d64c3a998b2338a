import { StyleSheet, View } from "react-native";

export function Divider({ className = "" }: { className?: string }) {
  return <View className={`bg-border ${className}`} style={{ height: StyleSheet.hairlineWidth }} />;
}
