import { registerApp } from "@/app/register-app";
import { createNativeAdapters } from "@/native/create-native-adapters";

registerApp(createNativeAdapters());
