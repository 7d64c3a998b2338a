import { useEffect, useRef } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { playHaptic } from "@/components/ui/haptics";
import { ScrollScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { usePermission } from "@/hooks/use-permission";
import { usePermissionAction } from "@/hooks/use-permission-action";
import { useServices } from "@/hooks/use-services";

import type { RootScreenProps } from "../navigation/routes";

const CORNER_CLASSES = [
  "left-0 top-0 rounded-tl-card border-l-4 border-t-4",
  "right-0 top-0 rounded-tr-card border-r-4 border-t-4",
  "bottom-0 left-0 rounded-bl-card border-b-4 border-l-4",
  "bottom-0 right-0 rounded-br-card border-b-4 border-r-4",
];

export function ScanCodeScreen({ navigation }: RootScreenProps<"ScanCode">) {
  const { adapters, permissions } = useServices();
  const isCameraAllowed = usePermission("camera").status === "granted";
  const permissionAction = usePermissionAction("camera");
  const hasScanned = useRef(false);

  useEffect(() => {
    void permissions.request("camera");
  }, [permissions]);

  function handleScan(code: string) {
    // The scanner reports a code once per frame, and a setup token works only once.
    if (hasScanned.current) return;
    hasScanned.current = true;
    playHaptic("success");
    navigation.replace("RedeemCode", { code });
  }

  return (
    <ScrollScreen className="gap-4 p-gutter">
      {permissionAction ? (
        <EmptyState
          icon="camera"
          title="Camera is off"
          message="Deskline needs the camera to scan your setup code."
          action={permissionAction}
        />
      ) : (
        <>
          <View className="min-h-[280px] grow items-center justify-center overflow-hidden rounded-[24px] bg-scrim">
            <View className="absolute inset-0">
              {isCameraAllowed && <adapters.QrScanner onScan={handleScan} />}
            </View>
            <View pointerEvents="none" className="size-[220px]">
              {CORNER_CLASSES.map((className) => (
                <View key={className} className={`absolute size-11 border-on-fill ${className}`} />
              ))}
            </View>
          </View>
          <Text color="muted" className="text-center">
            Point the camera at your setup QR code.
          </Text>
        </>
      )}
      <Button
        label="Paste link instead"
        variant="secondary"
        onPress={() => navigation.replace("PasteLink")}
      />
    </ScrollScreen>
  );
}
