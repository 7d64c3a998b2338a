import { NativeModules } from "react-native";

import { registerApp } from "@/app/register-app";
import { createNativeAdapters } from "@/native/create-native-adapters";

import { StreamedPushGateway } from "../fakes/streamed-push-gateway";
import { createLocalTransport, LOCAL_SERVER_PORT } from "../local-transport";

// The local server runs on the computer that serves this bundle.
const { hostname } = new URL(NativeModules.SourceCode.getConstants().scriptURL);
const transport = createLocalTransport(`http://${hostname}:${LOCAL_SERVER_PORT}`);
const nativeAdapters = createNativeAdapters();

const pushGateway = new StreamedPushGateway(transport, ({ title, body }) => {
  void nativeAdapters.notifications.showAlert({ title: title ?? "Deskline", body: body ?? "" });
});

registerApp({ ...nativeAdapters, transport, pushGateway });
