import { useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { View } from "react-native";

import { CallAwareVideo } from "@/components/messages/call-aware-video";
import { ZoomView } from "@/components/messages/zoom-view";
import { EmptyState, ErrorState } from "@/components/ui/empty-state";
import { HeaderBar } from "@/components/ui/header-bar";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { ThemeProvider } from "@/components/ui/theme-provider";
import { useOpenRemoteFile, useRemoteMediaSource } from "@/hooks/use-attachments";
import { useIsOnline } from "@/hooks/use-is-online";
import { useServices } from "@/hooks/use-services";
import { getSignedUrlQuery } from "@/lib/files/signed-url-query";
import { getAttachmentKind } from "@/lib/messages/attachment-kind";

import type { RootScreenProps } from "../navigation/routes";

/** Shows a photo or plays a video at full size. */
export function MediaScreen({ route }: RootScreenProps<"Media">) {
  const { fileKey, name, mime } = route.params;
  const services = useServices();
  const signedUrl = useQuery(getSignedUrlQuery(services, fileKey));
  const source = useRemoteMediaSource(fileKey);
  const openFile = useOpenRemoteFile();
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);
  const isVideo = getAttachmentKind(mime) === "video";

  async function retryLoading() {
    await signedUrl.refetch();
    setHasFailed(false);
  }

  function renderMedia() {
    const isUnavailable = hasFailed || (isVideo && signedUrl.isError);
    if (isUnavailable && !isOnline) {
      const message = `This ${isVideo ? "video" : "photo"} isn’t on this phone yet.`;
      return <EmptyState icon="offline" color="muted" title="No connection" message={message} />;
    }
    if (isUnavailable) {
      return (
        <ErrorState
          title={isVideo ? "Couldn’t play this video" : "Couldn’t load this photo"}
          message="Try again, or use Share to open it with another app."
          isRetrying={signedUrl.isFetching}
          onRetry={retryLoading}
        />
      );
    }
    if (!source) return <Spinner size="large" />;
    if (isVideo) return <CallAwareVideo uri={source.uri} onError={() => setHasFailed(true)} />;
    return (
      <ZoomView>
        <Image
          accessibilityLabel={name}
          source={source}
          contentFit="contain"
          style={{ flex: 1 }}
          onError={() => setHasFailed(true)}
        />
      </ZoomView>
    );
  }

  return (
    <ThemeProvider scheme="dark">
      <StatusBar style="light" />
      <Screen edges={["top", "bottom"]}>
        <HeaderBar>
          <Text role="heading" variant="heading" numberOfLines={1} className="flex-1 text-center">
            {name}
          </Text>
          <IconButton
            icon="share"
            label="Share or save"
            isPending={openFile.isPending}
            onPress={() => openFile.mutate(route.params)}
          />
        </HeaderBar>
        <View className="flex-1 justify-center">{renderMedia()}</View>
      </Screen>
    </ThemeProvider>
  );
}
