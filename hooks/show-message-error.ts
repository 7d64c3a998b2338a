import { toast } from "sonner-native";

import { getErrorText } from "@/lib/api/error-text";
import { MESSAGE_ERROR_TEXTS } from "@/lib/messages/error-text";

export function showMessageError(error: unknown): void {
  toast.error(getErrorText(error, MESSAGE_ERROR_TEXTS));
}
