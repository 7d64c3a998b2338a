import { useEffect, useRef, useState } from "react";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { ForwardingForm } from "@/components/status/forwarding-form";
import { StatusForm } from "@/components/status/status-form";
import { OfflineBanner } from "@/components/ui/banner";
import { DiscardDialog } from "@/components/ui/discard-dialog";
import { QueryPlaceholder } from "@/components/ui/query-placeholder";
import { ScrollScreen } from "@/components/ui/screen";
import { SkeletonCardGroups } from "@/components/ui/skeleton";
import { useMe } from "@/hooks/use-me";
import type { ForwardingDraft } from "@/lib/status/forwarding";

export function StatusScreen() {
  const meQuery = useMe();
  const me = meQuery.data;
  const [noteDraft, setNoteDraft] = useState<string | null>(null);
  const [forwardingDraft, setForwardingDraft] = useState<ForwardingDraft | null>(null);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const draftMode = forwardingDraft?.mode;

  // Choosing a mode adds fields and the Save button below the visible part of the screen.
  useEffect(() => {
    if (!draftMode) return;
    const frameId = requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
    return () => cancelAnimationFrame(frameId);
  }, [draftMode]);

  return (
    <ScrollScreen scrollRef={scrollRef}>
      {me ? (
        <>
          <OfflineBanner message="Changes need a connection." className="" />
          <StatusForm me={me} noteDraft={noteDraft} onChangeNoteDraft={setNoteDraft} />
          <ForwardingForm me={me} draft={forwardingDraft} onChangeDraft={setForwardingDraft} />
        </>
      ) : (
        <QueryPlaceholder query={meQuery} skeleton={<SkeletonCardGroups />} />
      )}
      <DiscardDialog hasUnsavedInput={noteDraft !== null || forwardingDraft !== null} />
    </ScrollScreen>
  );
}
