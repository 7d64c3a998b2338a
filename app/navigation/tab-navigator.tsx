import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { formatBadgeCount } from "@/components/ui/badge";
import { playHaptic } from "@/components/ui/haptics";
import { Icon, type IconName } from "@/components/ui/icon";
import { useUnseenMissedCallCount } from "@/hooks/use-call-history";
import { useColors } from "@/hooks/use-colors";
import { useUnreadMessageCounts } from "@/hooks/use-conversations";
import { useHasQueueAccess } from "@/hooks/use-queues";
import { useUnreadVoicemailCount } from "@/hooks/use-voicemail";

import { CallsScreen } from "../tabs/calls-screen";
import { MessagesScreen } from "../tabs/messages-screen";
import { QueuesScreen } from "../tabs/queues-screen";
import { SettingsScreen } from "../tabs/settings-screen";
import { TeamScreen } from "../tabs/team-screen";
import { VoicemailScreen } from "../tabs/voicemail-screen";
import type { TabParams } from "./routes";

const TAB_BAR_HEIGHT = 56;

const Tabs = createBottomTabNavigator<TabParams>();

function getTabOptions(title: string, icon: IconName, newCount = 0): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={25} color={focused ? "primary" : "muted"} />
    ),
    tabBarBadge: formatBadgeCount(newCount),
    tabBarAccessibilityLabel: newCount > 0 ? `${title}, ${newCount} new` : title,
  };
}

export function TabNavigator() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const missedCallCount = useUnseenMissedCallCount();
  const unreadMessageCount = useUnreadMessageCounts().total;
  const unreadVoicemailCount = useUnreadVoicemailCount();
  const hasQueueAccess = useHasQueueAccess();

  return (
    <Tabs.Navigator
      screenListeners={{ tabPress: () => playHaptic("light") }}
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: "below-icon",
        // The labels use the items' padding too, so that six fit at 320 pt.
        tabBarLabelStyle: {
          fontSize: 10,
          lineHeight: 14,
          fontWeight: "500",
          marginHorizontal: -5,
          maxWidth: 96,
        },
        tabBarBadgeStyle: {
          color: colors.onFill,
          fontSize: 11,
          fontWeight: "700",
          top: -4,
          end: -8,
        },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: 2,
          backgroundColor: colors.surface,
          borderTopWidth: StyleSheet.hairlineWidth,
          elevation: 0,
        },
      }}
    >
      <Tabs.Screen
        name="Calls"
        getComponent={() => CallsScreen}
        options={getTabOptions("Calls", "call", missedCallCount)}
      />
      <Tabs.Screen
        name="Team"
        getComponent={() => TeamScreen}
        options={getTabOptions("Team", "team")}
      />
      <Tabs.Screen
        name="Messages"
        getComponent={() => MessagesScreen}
        options={getTabOptions("Messages", "messages", unreadMessageCount)}
      />
      <Tabs.Screen
        name="Voicemail"
        getComponent={() => VoicemailScreen}
        options={getTabOptions("Voicemail", "voicemail", unreadVoicemailCount)}
      />
      {hasQueueAccess && (
        <Tabs.Screen
          name="Queues"
          getComponent={() => QueuesScreen}
          options={getTabOptions("Queues", "queues")}
        />
      )}
      <Tabs.Screen
        name="Settings"
        getComponent={() => SettingsScreen}
        options={getTabOptions("Settings", "settings")}
      />
    </Tabs.Navigator>
  );
}
