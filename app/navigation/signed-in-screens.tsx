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

export function renderSignedInScreens(needsPermissionStep: boolean) {
  return (
    <>
      {needsPermissionStep && (
        <Stack.Screen
          name="Permissions"
          component={PermissionsScreen}
          options={{ headerShown: false }}
        />
      )}
      <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
      <Stack.Screen
        name="Dialer"
        component={DialerScreen}
        getId={({ params }) => params?.number}
        options={{ title: "Keypad" }}
      />
      <Stack.Screen
        name="CallDetails"
        component={CallDetailsScreen}
        options={{ title: "Call details" }}
      />
      <Stack.Screen name="Colleague" component={ColleagueScreen} options={{ title: "" }} />
      <Stack.Screen
        name="QueueAgents"
        component={QueueAgentsScreen}
        options={({ route }) => ({ title: route.params.name })}
      />
      <Stack.Screen
        name="Status"
        component={StatusScreen}
        options={{ title: "Status & Forwarding" }}
      />
      <Stack.Screen name="Ringtone" component={RingtoneScreen} />
      <Stack.Screen
        name="ChangePassword"
        component={ChangePasswordScreen}
        options={{ title: "Change password" }}
      />
      {renderChatScreens()}
      {renderVoicemailScreens()}
      {renderCallScreens()}
    </>
  );
}
