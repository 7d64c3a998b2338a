import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { PermissionBanner } from "@/components/permissions/permission-banners";
import { OfflineBanner } from "@/components/ui/banner";
import { HeaderBar } from "@/components/ui/header-bar";
import { IconButton } from "@/components/ui/icon-button";
import { PresenceText } from "@/components/ui/presence";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useConversationParty } from "@/hooks/use-conversations";
import { useColleague, usePresence } from "@/hooks/use-directory";
import { useMe } from "@/hooks/use-me";
import { useRegionCode } from "@/hooks/use-region-code";
import { useStartCall } from "@/hooks/use-start-call";
import { formatMemberCount } from "@/lib/messages/format-member-count";
import type { Conversation } from "@/lib/messages/types";
import { formatPhoneNumber } from "@/lib/phone-number/format-phone-number";

import { ConversationAvatar } from "./conversation-avatar";

const BANNER_CLASSES = "mx-3 my-2";

/** The title and the call buttons, above a banner that says why calling is blocked. */
export function ConversationHeader({ conversation }: { conversation: Conversation }) {
  const { id, kind, memberIds, externalNumber, companyNumber } = conversation;
  const navigation = useNavigation();
  const { title, name, formattedNumber, colleagueId } = useConversationParty(conversation);
  const presence = usePresence(colleagueId);
  const extension = useColleague(colleagueId)?.numbers[0];
  const isVideoEnabled = useMe().data?.companySettings.videoEnabled;
  const { startCall, blockedReason } = useStartCall();
  const number = extension ?? (externalNumber?.startsWith("+") ? externalNumber : undefined);
  const senderNumber = formatPhoneNumber(companyNumber ?? "", useRegionCode());
  const isCallBlocked = blockedReason !== null;

  function openDetails() {
    if (colleagueId) navigation.navigate("Colleague", { colleagueId });
    else navigation.navigate("GroupDetails", { conversationId: id });
  }

  return (
    <>
      <HeaderBar>
        <Pressable
          role={kind === "group" || colleagueId ? "button" : "none"}
          disabled={kind !== "group" && !colleagueId}
          className="min-h-touch flex-1 flex-row items-center gap-2.5 py-1"
          onPress={openDetails}
        >
          <ConversationAvatar conversation={conversation} size={38} />
          <View className="flex-1">
            <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
            <Text variant="secondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {kind === "group" && formatMemberCount(memberIds.length)}
              {kind === "sms" && (name ? `SMS · ${formattedNumber}` : `SMS via ${senderNumber}`)}
              {presence && (
                <PresenceText presence={presence.presence} maxFontSizeMultiplier={1.4} />
              )}
              {presence?.statusNote && ` · ${presence.statusNote}`}
            </Text>
          </View>
        </Pressable>
        {extension && isVideoEnabled && (
          <IconButton
            icon="video"
            label={`Video call ${title}`}
            haptic="success"
            disabled={isCallBlocked}
            onPress={() => startCall({ number: extension, name, isVideo: true })}
          />
        )}
        {number && (
          <IconButton
            icon="call"
            label={`Call ${title}`}
            haptic="success"
            disabled={isCallBlocked}
            onPress={() => startCall({ number, name })}
          />
        )}
        {kind === "group" && <IconButton icon="info" label="Group details" onPress={openDetails} />}
      </HeaderBar>
      {number && blockedReason === "microphone" && (
        <PermissionBanner name="microphone" className={BANNER_CLASSES} />
      )}
      <OfflineBanner message="Messages will send once you’re online." className={BANNER_CLASSES} />
    </>
  );
}
