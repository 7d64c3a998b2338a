import { FakeStorage } from "@/dev/fakes/fake-storage";
import { createQueryCache } from "@/lib/query/query-cache";
import { MAX_STORED_LENGTH, MAX_STORED_PAGE_COUNT } from "@/lib/query/serialize-cache";

async function openCache(storage) {
  const cache = createQueryCache(storage);
  await cache.restoration;
  return cache.queryClient;
}

/** Runs `write` on a new cache, and returns the storage after the throttled save. */
async function createSavedStorage(write) {
  const storage = new FakeStorage();
  await write(await openCache(storage));
  await jest.advanceTimersByTimeAsync(2000);
  return storage;
}

async function storeAndRestorePages(pages) {
  const data = { pages, pageParams: pages.map((_, index) => index) };
  const storage = await createSavedStorage((client) => client.setQueryData(["key"], data));
  return (await openCache(storage)).getQueryData(["key"]).pages;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("the persisted cache", () => {
  it("restores data after a month", async () => {
    const storage = await createSavedStorage((client) => client.setQueryData(["key"], "data"));
    jest.setSystemTime(Date.now() + 30 * 24 * 3600 * 1000);

    expect((await openCache(storage)).getQueryData(["key"])).toBe("data");
  });

  it("keeps data whose refetch failed", async () => {
    const storage = await createSavedStorage(async (client) => {
      client.setQueryData(["key"], "data");
      const queryFn = () => Promise.reject(new Error("offline"));
      await client.prefetchQuery({ queryKey: ["key"], queryFn, staleTime: 0 });
    });

    expect((await openCache(storage)).getQueryData(["key"])).toBe("data");
  });

  it("restores the loaded pages of a list", async () => {
    expect(await storeAndRestorePages(["first", "second"])).toEqual(["first", "second"]);
  });

  it("stores a limited number of pages", async () => {
    const pages = Array(MAX_STORED_PAGE_COUNT + 1).fill("page");

    expect(await storeAndRestorePages(pages)).toHaveLength(MAX_STORED_PAGE_COUNT);
  });

  it("stores only the first page when Android could not read all of them", async () => {
    const pages = ["first", "x".repeat(MAX_STORED_LENGTH)];

    expect(await storeAndRestorePages(pages)).toEqual(["first"]);
  });

  it("drops a cache of another format version", async () => {
    const storage = await createSavedStorage((client) => client.setQueryData(["key"], "data"));
    const storedCache = JSON.parse(storage.items.get("query-cache"));
    storage.items.set("query-cache", JSON.stringify({ ...storedCache, buster: "0" }));

    expect((await openCache(storage)).getQueryData(["key"])).toBeUndefined();
  });
});
