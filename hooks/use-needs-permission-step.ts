import { useState } from "react";
import { useStore } from "zustand";

import { CALL_PERMISSION_NAMES } from "@/lib/permissions/call-permissions";

import { useServices } from "./use-services";
import { useSession } from "./use-session";

/**
 * Whether the permission step follows sign-in. The answer is fixed at sign-in, so that the step
 * stays open while the user grants permissions. A restored session gets banners instead.
 */
export function useNeedsPermissionStep(): boolean {
  const isSignedOut = useSession((session) => session.status === "signed_out");
  const hasUnaskedPermission = useStore(useServices().permissions.store, (statuses) =>
    CALL_PERMISSION_NAMES.some((name) => statuses[name] === "undetermined"),
  );
  const [needsStep, setNeedsStep] = useState(false);
  if (isSignedOut && needsStep !== hasUnaskedPermission) setNeedsStep(hasUnaskedPermission);
  return needsStep;
}
