/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot import. */
import "react-native-gesture-handler/jestSetup";

import { configure } from "@testing-library/react-native";

configure({ asyncUtilTimeout: 20_000 });

// Services update their stores from sockets and timers, outside act(). Tests wait for the result.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

jest.mock("react-native-reanimated", () => ({
  ...require("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));
jest.mock("@expo/ui/community/bottom-sheet", () => require("./bottom-sheet-stub"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// FlashList's own jestSetup replaces the list with an export that this version does not have.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 40 }),
  };
});
