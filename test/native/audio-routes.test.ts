import { convertAndroidRoutes, convertIosRoutes } from "@/native/calls/audio-routes";

const earpiece = { name: "Pixel 9", type: "Phone", selected: true };
const speaker = { name: "Pixel 9", type: "Speaker" };

it("identifies an iOS route by its port name", () => {
  expect(convertIosRoutes([{ name: "AirPods", type: "Bluetooth", selected: true }])).toEqual([
    { id: "AirPods", kind: "bluetooth", deviceName: "AirPods", isSelected: true },
  ]);
});

it("identifies an Android route by its type, and keeps the accessory's name", () => {
  expect(convertAndroidRoutes([{ name: "Jabra 65", type: "Bluetooth" }], null)).toEqual([
    { id: "Bluetooth", kind: "bluetooth", deviceName: "Jabra 65", isSelected: false },
  ]);
});

it("prefers Telecom's route to the one that callkeep marks", () => {
  const routes = convertAndroidRoutes([earpiece, speaker], "SPEAKER");
  expect(routes.filter((route) => route.isSelected)).toMatchObject([{ kind: "speaker" }]);
});

it("omits Android's earpiece while a headset is plugged in", () => {
  const routes = convertAndroidRoutes([earpiece, speaker, { name: "h2w", type: "Headset" }], null);
  expect(routes.map((route) => route.kind)).toEqual(["speaker", "wired"]);
});
