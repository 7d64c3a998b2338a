import { RecentCalls } from "@/components/call-history/recent-calls";
import { ActionTiles } from "@/components/directory/action-tiles";
import { ProfileHeader } from "@/components/directory/profile-header";
import { getContactTarget } from "@/components/directory/use-contact-actions";
import { CallBlockedBanner } from "@/components/permissions/call-blocked-banner";
import { CardGroup } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryPlaceholder } from "@/components/ui/query-placeholder";
import { ScrollScreen } from "@/components/ui/screen";
import { SkeletonProfile } from "@/components/ui/skeleton";
import { useColleague, useColleaguesQuery, usePresence } from "@/hooks/use-directory";
import { useToggleFavorite } from "@/hooks/use-toggle-favorite";
import type { DirectoryEntry } from "@/lib/directory/directory-entry";

import type { RootScreenProps } from "../navigation/routes";

export function ColleagueScreen({ navigation, route }: RootScreenProps<"Colleague">) {
  const colleague = useColleague(route.params.colleagueId);
  const query = useColleaguesQuery();
  return (
    <ScrollScreen>
      {colleague ? (
        <ColleagueDetails colleague={colleague} />
      ) : query.data === undefined ? (
        <QueryPlaceholder query={query} skeleton={<SkeletonProfile />} />
      ) : (
        <EmptyState
          icon="person"
          color="muted"
          title="No longer in the directory"
          message="Your administrator has removed this colleague."
          action={{ label: "Go back", onPress: navigation.goBack }}
        />
      )}
    </ScrollScreen>
  );
}

function ColleagueDetails({ colleague }: { colleague: DirectoryEntry }) {
  const { id, name, numbers, isFavorite } = colleague;
  const { presence, statusNote } = usePresence(id) ?? {};
  const { label, toggleFavorite } = useToggleFavorite(colleague);

  return (
    <>
      <CallBlockedBanner />
      <ProfileHeader
        avatarId={id}
        name={name}
        title={name}
        presence={presence}
        caption={statusNote && `“${statusNote}”`}
      />
      <ActionTiles {...getContactTarget(colleague)} />
      <CardGroup>
        <CardRow icon="keypad" title="Extension" value={numbers[0]} />
        <CardRow
          icon={isFavorite ? "star" : "starOutline"}
          iconColor="warning"
          title={label}
          accessory={null}
          haptic="medium"
          onPress={toggleFavorite}
        />
      </CardGroup>
      <RecentCalls title="Recent calls" isIncluded={(record) => record.remoteUserId === id} />
    </>
  );
}
