import { View } from "react-native";

import { Banner } from "@/components/ui/banner";
import type { PlaceholderQuery } from "@/components/ui/query-placeholder";
import { Skeleton } from "@/components/ui/skeleton";
import { useIsOnline } from "@/hooks/use-is-online";

/** Replaces the account card until the account has loaded. The other settings work without it. */
export function AccountPlaceholder({ query }: { query: PlaceholderQuery }) {
  const isOnline = useIsOnline();
  if (!isOnline) return null;
  if (query.isError && !query.isFetching) {
    const action = { label: "Retry", onPress: () => query.refetch() };
    return (
      <Banner icon="warning" title="Couldn’t load your account" action={action} className="" />
    );
  }
  return (
    <Skeleton>
      <View className="h-[104px] rounded-card bg-muted/15" />
    </Skeleton>
  );
}
