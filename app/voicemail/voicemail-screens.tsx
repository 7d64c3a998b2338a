import { Stack } from "../navigation/stack";
import { GreetingsScreen } from "./greetings-screen";
import { RecordGreetingScreen } from "./record-greeting-screen";
import { VoicemailDetailsScreen } from "./voicemail-details-screen";

export function renderVoicemailScreens() {
  return (
    <>
      <Stack.Screen
        name="VoicemailDetails"
        getComponent={() => VoicemailDetailsScreen}
        getId={({ params }) => params.voicemailId}
        // On iOS, a swipe back from anywhere on the screen would take over the scrubber's drag.
        options={{ title: "Voicemail", fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="Greetings" getComponent={() => GreetingsScreen} />
      <Stack.Screen
        name="RecordGreeting"
        getComponent={() => RecordGreetingScreen}
        options={{ title: "New greeting", fullScreenGestureEnabled: false }}
      />
    </>
  );
}
