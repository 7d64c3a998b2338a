import "@expo/metro-runtime";

import { registerApp } from "@/app/register-app";

import { createPreviewAdapters } from "./create-preview-adapters";
import { suppressDragClicks } from "./drag-clicks";
import { consumeLaunchOptions } from "./launch-options";
import { applyPageStyle } from "./page-style";
import { PhoneFrame } from "./phone-frame";

applyPageStyle();
suppressDragClicks();
const adapters = createPreviewAdapters(consumeLaunchOptions());
// The answer benchmark starts here, once the stand-in for the system's call screen exists.
performance.mark("entry");
registerApp(adapters, PhoneFrame);
