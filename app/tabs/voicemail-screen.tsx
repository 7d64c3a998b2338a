import { Button } from "@/components/ui/button";
import { QueryList } from "@/components/ui/query-list";
import { TabScreen } from "@/components/ui/screen";
import { SkeletonCards } from "@/components/ui/skeleton";
import { VoicemailCard } from "@/components/voicemail/voicemail-card";
import { usePrefetchUnreadAudio, useVoicemails } from "@/hooks/use-voicemail";

import type { TabScreenProps } from "../navigation/routes";

export function VoicemailScreen({ navigation }: TabScreenProps<"Voicemail">) {
  const { query, items } = useVoicemails();
  usePrefetchUnreadAudio(items);
  const openGreetings = () => navigation.navigate("Greetings");

  return (
    <TabScreen
      title="Voicemail"
      headerRight={
        <Button label="Greetings" variant="secondary" size="small" onPress={openGreetings} />
      }
    >
      <QueryList
        query={query}
        items={items}
        keyExtractor={(voicemail) => voicemail.id}
        renderItem={({ item }) => <VoicemailCard voicemail={item} />}
        skeleton={<SkeletonCards />}
        offlineMessage="Voicemail that you’ve heard still plays."
        emptyState={{
          icon: "voicemail",
          title: "No voicemail",
          message: "When you miss a call, the caller can leave you a message here.",
          action: { label: "Set up your greeting", onPress: openGreetings },
        }}
      />
    </TabScreen>
  );
}
