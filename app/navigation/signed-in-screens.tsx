import { renderCallScreens } from "../call/call-screens";
import { CallDetailsScreen } from "../call-history/call-details-screen";
import { renderChatScreens } from "../chat/chat-screens";
import { DialerScreen } from "../dialer/dialer-screen";
import { QueueAgentsScreen } from "../queues/queue-agents-screen";
import { ChangePasswordScreen } from "../settings/change-password-screen";
import { RingtoneScreen } from "../settings/ringtone-screen";
import { StatusScreen } from "../settings/status-screen";
import { PermissionsScreen } from "../setup/permissions-screen";
import { ColleagueScreen } from "../team/colleague-screen";
import { renderVoicemailScreens } from "../voicemail/voicemail-screens";
import { Stack } from "./stack";
import { TabNavigator } from "./tab-navigator";

/** With inline requires, `getComponent` loads a screen's modules when it first opens. */
export function renderSignedInScreens(needsPermissionStep: boolean) {
  return (
    <>
      {needsPermissionStep && (
        <Stack.Screen
          name="Permissions"
          getComponent={() => PermissionsScreen}
          options={{ headerShown: false }}
        />
      )}
      <Stack.Screen
        name="Tabs"
        getComponent={() => TabNavigator}
        options={{ headerShown: false }}
      />
      <Stack.Screen
        name="Dialer"
        getComponent={() => DialerScreen}
        getId={({ params }) => params?.number}
        options={{ title: "Keypad" }}
      />
      <Stack.Screen
        name="CallDetails"
        getComponent={() => CallDetailsScreen}
        // On iOS, a swipe back from anywhere on the screen would take over the scrubber's drag.
        options={{ title: "Call details", fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="Colleague" getComponent={() => ColleagueScreen} options={{ title: "" }} />
      <Stack.Screen
        name="QueueAgents"
        getComponent={() => QueueAgentsScreen}
        options={({ route }) => ({ title: route.params.name })}
      />
      <Stack.Screen
        name="Status"
        getComponent={() => StatusScreen}
        options={{ title: "Status & Forwarding" }}
      />
      <Stack.Screen name="Ringtone" getComponent={() => RingtoneScreen} />
      <Stack.Screen
        name="ChangePassword"
        getComponent={() => ChangePasswordScreen}
        options={{ title: "Change password" }}
      />
      {renderChatScreens()}
      {renderVoicemailScreens()}
      {renderCallScreens()}
    </>
  );
}
