import { queryOptions } from "@tanstack/react-query";

import type { Schemas } from "@/lib/api/types";
import type { CoreServices } from "@/lib/core-services";
import { createUploads } from "@/lib/files/uploads";

import { DRAFT_FILE_ID, type GreetingDraft } from "./greeting-recorder";

export type Greeting = Schemas["Greeting"];

export const MAX_GREETING_COUNT = 10;

export function createGreetings(core: CoreServices) {
  const { adapters, api, queryClient, realtime } = core;
  const uploads = createUploads(core);
  const query = queryOptions({ queryKey: ["greetings"], queryFn: () => api.get("/greetings") });
  const refetchGreetings = () => queryClient.invalidateQueries({ queryKey: query.queryKey });

  async function saveGreeting(draft: GreetingDraft): Promise<Greeting> {
    const fileKey = await uploads.uploadFile(DRAFT_FILE_ID, draft);
    const greeting = await api.post("/greetings", {
      body: { fileKey, greetingId: draft.greetingId },
    });
    await refetchGreetings();
    return greeting;
  }

  /** `null` selects the default greeting. */
  async function setActiveGreeting(greetingId: string | null) {
    await api.put("/greetings/active", { body: { greetingId } });
    await refetchGreetings();
  }

  async function deleteGreeting({ id, audioKey }: Greeting) {
    await api.delete("/greetings/{greeting_id}", { path: { greeting_id: id } });
    await refetchGreetings();
    adapters.audioCache.deleteFile(audioKey);
  }

  realtime.on("greetings.changed", refetchGreetings);

  return { query, saveGreeting, setActiveGreeting, deleteGreeting };
}
