import { memo } from "react";
import { View } from "react-native";

import { PermissionBanner } from "@/components/permissions/permission-banners";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";

/** The hint takes the position of the Favorites section until the user has a favorite. */
export const TeamListHeader = memo(function TeamListHeader({
  hasFavoritesHint,
}: {
  hasFavoritesHint: boolean;
}) {
  return (
    <>
      <PermissionBanner name="microphone" />
      {hasFavoritesHint && (
        <View accessible className="flex-row items-center gap-3 px-gutter pt-2">
          <View className="w-11 items-center">
            <IconTile icon="star" color="warning" />
          </View>
          <Text variant="secondary" className="flex-1">
            Keep favorites on top: swipe left on a name, or tap the three dots beside it.
          </Text>
        </View>
      )}
    </>
  );
});
