import { EmptyState } from "@/components/ui/empty-state";
import { QueryPlaceholder } from "@/components/ui/query-placeholder";
import { Screen, ScrollScreen } from "@/components/ui/screen";
import { SkeletonProfile } from "@/components/ui/skeleton";
import { VoicemailDetails } from "@/components/voicemail/voicemail-details";
import { useDeleteVoicemail, useVoicemail } from "@/hooks/use-voicemail";
import { hasErrorCode } from "@/lib/api/api-error";

import type { RootScreenProps } from "../navigation/routes";

export function VoicemailDetailsScreen({ navigation, route }: RootScreenProps<"VoicemailDetails">) {
  const { voicemailId, shouldPlay = false } = route.params;
  const { query, voicemail: currentVoicemail } = useVoicemail(voicemailId);
  const deletion = useDeleteVoicemail();
  // A deleted voicemail stays on screen while the screen closes.
  const voicemail = currentVoicemail ?? deletion.variables;

  if (voicemail) {
    return (
      <VoicemailDetails
        voicemail={voicemail}
        shouldPlay={shouldPlay}
        isDeleting={deletion.isPending}
        onDelete={() => deletion.mutate(voicemail, { onSuccess: () => navigation.goBack() })}
        onClose={() => navigation.goBack()}
      />
    );
  }
  if (hasErrorCode(query.error, "voicemail_not_found")) {
    return (
      <Screen>
        <EmptyState
          icon="voicemail"
          color="muted"
          title="This voicemail was deleted"
          action={{ label: "Go back", onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  return (
    <ScrollScreen>
      <QueryPlaceholder query={query} skeleton={<SkeletonProfile />} />
    </ScrollScreen>
  );
}
