import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";

import { Text } from "@/components/ui/text";
import { showMessageError } from "@/hooks/show-message-error";
import { useRegionCode } from "@/hooks/use-region-code";
import { useAdapters } from "@/hooks/use-services";
import { splitTextSpans } from "@/lib/messages/text-spans";

interface MessageTextProps {
  body: string;
  /** Whether the text is on the filled bubble of the user's own message. */
  isOnFill: boolean;
}

/** A phone number opens the keypad, so that a stray tap places no call. */
export function MessageText({ body, isOnFill }: MessageTextProps) {
  const navigation = useNavigation();
  const { links } = useAdapters();
  const regionCode = useRegionCode();
  const spans = useMemo(() => splitTextSpans(body, regionCode), [body, regionCode]);

  function openTarget(kind: "url" | "phone", target: string) {
    if (kind === "url") links.openBrowser(target).catch(showMessageError);
    else navigation.navigate("Dialer", { number: target });
  }

  return (
    <Text selectable color={isOnFill ? "onFill" : "foreground"} className="px-3.5 py-2">
      {spans.map((span, index) =>
        span.kind === "text" ? (
          span.text
        ) : (
          <Text
            key={index}
            role="link"
            color={isOnFill ? "onFill" : "primary"}
            className="underline"
            onPress={() => openTarget(span.kind, span.target)}
          >
            {span.text}
          </Text>
        ),
      )}
    </Text>
  );
}
