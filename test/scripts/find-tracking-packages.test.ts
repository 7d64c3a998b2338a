import { findTrackingPackages } from "@/scripts/find-tracking-packages";

describe("findTrackingPackages", () => {
  it.each([
    "@sentry/react-native",
    "@react-native-firebase/analytics",
    "react-native-google-mobile-ads",
    "sentry-sdk",
  ])("reports %s", (packageName) => {
    expect(findTrackingPackages([packageName, "axios"])).toEqual([packageName]);
  });

  it("ignores a name that holds a term inside another word", () => {
    expect(findTrackingPackages(["worker-threads", "segmented-control"])).toEqual([]);
  });
});
