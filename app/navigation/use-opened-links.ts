import { useEffect } from "react";
import { toast } from "sonner-native";

import { useServices } from "@/hooks/use-services";
import { parseOpenedLink } from "@/lib/navigation/parse-opened-link";

/** Routes the link that launched the app, and each link that is opened while it runs. */
export function useOpenedLinks(): void {
  const { adapters, navigation, session, widgets } = useServices();

  useEffect(() => {
    async function openLink(url: string | null) {
      const link = url && parseOpenedLink(url);
      if (!link) return;
      await session.waitUntilRestored();

      if (link.kind === "dial") await widgets.openDialLink(link);
      else if (link.kind === "tab") navigation.openRoute("Tabs", { screen: link.tab });
      else if (session.isSignedIn())
        toast.info("You’re already signed in. Sign out to use a new setup link.");
      else navigation.openRoute("RedeemCode", { code: url });
    }

    void adapters.links.getInitialUrl().then(openLink);
    return adapters.links.subscribe(openLink);
  }, [adapters, navigation, session, widgets]);
}
