import type { ComponentProps } from "react";

import { Banner } from "@/components/ui/banner";
import { usePermissionAction } from "@/hooks/use-permission-action";
import { CALL_PERMISSION_NAMES, type CallPermissionName } from "@/lib/permissions/call-permissions";

const BANNERS: Record<CallPermissionName, ComponentProps<typeof Banner>> = {
  microphone: {
    icon: "microphoneOff",
    color: "danger",
    title: "Microphone is off",
    message: "You can’t make or answer calls.",
  },
  notifications: {
    icon: "bellOff",
    title: "Notifications are off",
    message: "Calls may not ring.",
  },
  phoneAccount: {
    icon: "call",
    title: "Calling account is off",
    message: "Calls won’t ring.",
  },
};

export function PermissionBanner({
  name,
  className,
}: {
  name: CallPermissionName;
  className?: string;
}) {
  const action = usePermissionAction(name);
  return action && <Banner {...BANNERS[name]} action={action} className={className} />;
}

/** One banner for each missing permission that calls depend on. */
export function PermissionBanners() {
  return CALL_PERMISSION_NAMES.map((name) => <PermissionBanner key={name} name={name} />);
}
