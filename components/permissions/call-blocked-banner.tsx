import { OfflineBanner } from "@/components/ui/banner";
import { useStartCall } from "@/hooks/use-start-call";

import { PermissionBanner } from "./permission-banners";

/** Says why the call buttons of a screen are disabled. */
export function CallBlockedBanner({ className = "" }: { className?: string }) {
  const { blockedReason } = useStartCall();
  return blockedReason === "microphone" ? (
    <PermissionBanner name="microphone" className={className} />
  ) : (
    <OfflineBanner message="Calling is paused until you’re online." className={className} />
  );
}
