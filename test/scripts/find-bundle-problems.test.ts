import { findBundleProblems } from "@/scripts/find-bundle-problems";

it("reports an adapter that the bundle lacks", () => {
  expect(findBundleProblems("ios", [], ["native/links.ts"])).toEqual([
    "The ios bundle lacks native/links.ts",
  ]);
});

it("reports a bundled file from dev/", () => {
  expect(findBundleProblems("android", ["dev/fakes/fake-links.ts"], [])).toEqual([
    "The android bundle contains dev/fakes/fake-links.ts",
  ]);
});

it.each(["native/watch/link.android.ts", "native/android-widget.tsx", "native/watch/link.d.ts"])(
  "does not expect %s in the iOS bundle",
  (nativePath) => {
    expect(findBundleProblems("ios", [], [nativePath])).toEqual([]);
  },
);
