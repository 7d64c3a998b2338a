import { toast } from "sonner-native";

import { FakeNotifications } from "../fakes/fake-notifications";
import type { StreamedPush } from "../fakes/streamed-push-gateway";

/** Keeps an alert that arrives in a hidden tab as a toast, which simulates the lock screen's. */
export class PreviewNotifications extends FakeNotifications {
  override async showAlert({ title, body }: { title: string; body: string }) {
    toast.info(title, { description: body, duration: Infinity, closeButton: true });
  }

  showPushAlert({ payload, title, body }: StreamedPush) {
    if (!document.hidden) return;
    const toastId = toast.info(title ?? "Deskline", {
      description: body ?? undefined,
      duration: Infinity,
      action: {
        label: "Open",
        onClick: () => {
          toast.dismiss(toastId);
          this.emitAlertTap(payload);
        },
      },
    });
  }
}
