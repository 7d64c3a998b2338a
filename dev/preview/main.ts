import "@expo/metro-runtime";

import { registerApp } from "@/app/register-app";

import { createPreviewAdapters } from "./create-preview-adapters";
import { consumeLaunchOptions } from "./launch-options";
import { applyPageStyle } from "./page-style";
import { PhoneFrame } from "./phone-frame";

// The start of a cold answer in the benchmarks.
performance.mark("entry");
applyPageStyle();
registerApp(createPreviewAdapters(consumeLaunchOptions()), PhoneFrame);
