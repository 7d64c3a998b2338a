import { useEffect, useRef, useState } from "react";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { ForwardingForm } from "@/components/status/forwarding-form";
import { StatusForm } from "@/components/status/status-form";
import { OfflineBanner } from "@/components/ui/banner";
import { DiscardDialog } from "@/components/ui/discard-dialog";
import { ErrorState } from "@/components/ui/empty-state";
import { ScrollScreen } from "@/components/ui/screen";
import { useMe } from "@/hooks/use-me";
import type { ForwardingDraft } from "@/lib/status/forwarding";

export function StatusScreen() {
  const { data: me, isFetching, refetch } = useMe();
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
      <OfflineBanner message="Changes need a connection." className="" />
      {me ? (
        <>
          <StatusForm me={me} noteDraft={noteDraft} onChangeNoteDraft={setNoteDraft} />
          <ForwardingForm me={me} draft={forwardingDraft} onChangeDraft={setForwardingDraft} />
        </>
      ) : (
        <ErrorState isRetrying={isFetching} onRetry={refetch} />
      )}
      <DiscardDialog hasUnsavedInput={noteDraft !== null || forwardingDraft !== null} />
    </ScrollScreen>
  );
}
