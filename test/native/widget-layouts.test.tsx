import { runInNewContext } from "node:vm";

import * as swiftUi from "@expo/ui/swift-ui";
import * as modifiers from "@expo/ui/swift-ui/modifiers";

import { buildWidgetSnapshot } from "@/lib/widgets/build-widget-snapshot";
import { IosWidget } from "@/native/widgets/ios-widget";
import { palettes, TINT_OPACITY } from "@/theme.config";

import { createWidgetData } from "../widgets/widget-data";

jest.mock("@/modules/deskline-native", () => jest.requireActual("./support/deskline-native-stub"));
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

const snapshot = buildWidgetSnapshot(createWidgetData());

const EXPECTED_TEXTS = [
  [snapshot, "Favorites", "deskline://dial?number=102&key=key-1"],
  [snapshot, "MissedCalls", "Dana Cole"],
  [snapshot, "Voicemail", "new messages"],
  [buildWidgetSnapshot(null), "Favorites", "Sign in to Deskline"],
].map(([source, name, text]) => ({ source, name, text }));

describe("iOS", () => {
  /** Evaluates the layout's source text with only the globals that the widget extension has. */
  function renderLayout(props, colorScheme = "light") {
    const createNode = (_type, nodeProps) => nodeProps;
    const globals = { ...swiftUi, ...modifiers, _jsx: createNode, _jsxs: createNode };
    return JSON.stringify(runInNewContext(`(${IosWidget})`, globals)(props, { colorScheme }));
  }

  const createProps = (panel) => ({ panel, palettes, tintOpacity: TINT_OPACITY });

  it.each(EXPECTED_TEXTS)("renders $text in $name", ({ source, name, text }) => {
    expect(renderLayout(createProps(source[name]))).toContain(text);
  });

  it("follows the dark theme", () => {
    expect(renderLayout(createProps(snapshot.Voicemail), "dark")).toContain(palettes.dark.surface);
  });

  it("renders the placeholder, which has no props", () => {
    expect(renderLayout({})).toContain("containerBackground");
  });
});

describe("Android", () => {
  /** Publishes `source`, and returns the trees that the library passes to its native module. */
  async function drawWidget(source, widgetName) {
    let trees;
    await jest.isolateModulesAsync(async () => {
      const { AppRegistry, NativeModules, Platform } = jest.requireActual("react-native");
      Platform.OS = "android";
      NativeModules.AndroidWidget = {
        getWidgetInfo: async () => [],
        drawWidgetById: (drawnTrees) => (trees = drawnTrees),
      };
      const registerTask = jest.spyOn(AppRegistry, "registerHeadlessTask");
      const { createWidgets } = jest.requireActual("@/native/widgets/create-widgets.android");
      await createWidgets().publishSnapshot(source);
      await registerTask.mock.lastCall[1]()({ widgetName, widgetAction: "WIDGET_ADDED" });
    });
    return trees;
  }

  it.each(EXPECTED_TEXTS)("draws $text in a newly added $name", async ({ source, name, text }) => {
    expect(JSON.stringify((await drawWidget(source, name)).light)).toContain(text);
  });

  it("draws a dark version", async () => {
    const { dark } = await drawWidget(snapshot, "Voicemail");
    expect(dark.props.backgroundColor).toBe(palettes.dark.surface);
  });
});
