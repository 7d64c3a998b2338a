import { useState } from "react";

import { CallRecordRow } from "@/components/call-history/call-record-row";
import { ParkedCallsSection } from "@/components/call/parked-calls-section";
import { PermissionBanners } from "@/components/permissions/permission-banners";
import { StatusBanner } from "@/components/status/status-banner";
import { StatusButton } from "@/components/status/status-button";
import { IconButton } from "@/components/ui/icon-button";
import { QueryList } from "@/components/ui/query-list";
import { TabScreen } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useCallHistory, useMarkMissedCallsSeenOnLeave } from "@/hooks/use-call-history";
import type { CallRecordFilter } from "@/lib/call-history/call-history";
import type { HistoryItem } from "@/lib/call-history/call-record";

import type { TabScreenProps } from "../navigation/routes";

const FILTERS = [
  { value: "all", label: "All" },
  { value: "missed", label: "Missed" },
] as const;

/** Keeps the last row clear of the floating keypad button. */
const LIST_PADDING = { paddingBottom: 32 };

function renderItem({ item }: { item: HistoryItem }) {
  return typeof item === "string" ? (
    <SectionHeader title={item} />
  ) : (
    <CallRecordRow record={item} />
  );
}

export function CallsScreen({ navigation }: TabScreenProps<"Calls">) {
  const [filter, setFilter] = useState<CallRecordFilter>("all");
  const { query, items } = useCallHistory(filter);
  useMarkMissedCallsSeenOnLeave();
  const openDialer = () => navigation.navigate("Dialer");

  return (
    <TabScreen
      title="Calls"
      headerRight={
        <>
          <SegmentedControl label="Filter" options={FILTERS} value={filter} onChange={setFilter} />
          <StatusButton />
        </>
      }
    >
      <QueryList
        key={filter}
        query={query}
        items={items}
        renderItem={renderItem}
        keyExtractor={(item) => (typeof item === "string" ? item : item.id)}
        getItemType={(item) => typeof item}
        contentContainerStyle={LIST_PADDING}
        ListHeaderComponent={
          <>
            <PermissionBanners />
            <StatusBanner />
            <ParkedCallsSection />
          </>
        }
        offlineMessage="Calling is paused until you’re online."
        emptyState={
          filter === "all"
            ? {
                icon: "call",
                title: "No calls yet",
                message: "Your recent calls will appear here.",
                action: { label: "Make a call", onPress: openDialer },
              }
            : {
                icon: "checkCircle",
                color: "success",
                title: "No missed calls",
                message: "You’re all caught up.",
                action: { label: "Show all calls", onPress: () => setFilter("all") },
              }
        }
      />
      <IconButton
        icon="keypad"
        label="Open keypad"
        variant="primary"
        size={60}
        haptic="light"
        className="absolute bottom-4 right-4 shadow-lg shadow-scrim/30"
        onPress={openDialer}
      />
    </TabScreen>
  );
}
