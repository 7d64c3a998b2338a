import { toast } from "sonner-native";

import { getErrorText } from "@/lib/api/error-text";
import type { DirectoryEntry } from "@/lib/directory/directory-entry";

import { useServices } from "./use-services";

export function useToggleFavorite(entry: DirectoryEntry) {
  const { directory } = useServices();
  return {
    label: entry.isFavorite ? "Remove from favorites" : "Add to favorites",
    toggleFavorite() {
      directory
        .setFavorite(entry, !entry.isFavorite)
        .catch((error) =>
          toast.error("Couldn’t change your favorites", { description: getErrorText(error) }),
        );
    },
  };
}
