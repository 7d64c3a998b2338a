import type { Schemas } from "@/lib/api/types";

import type { FakeRouter } from "./router";

export function addFileRoutes(router: FakeRouter) {
  const uploads = new Map<string, Schemas["FileInfo"]>();

  router.handle("post", "/files", ({ body }) => {
    const fileKey = crypto.randomUUID();
    const file = { fileKey, name: String(body.get("name")), sizeBytes: 1, mime: "text/plain" };
    uploads.set(fileKey, file);
    return file;
  });
  router.handle("get", "/files/{key}/signed-url", ({ path }) => ({
    path: `/signed-files/${path.key}`,
    expiresAt: new Date().toISOString(),
  }));
  return { uploads };
}

export type FakeFiles = ReturnType<typeof addFileRoutes>;
