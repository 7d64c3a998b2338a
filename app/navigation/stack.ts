import { createNativeStackNavigator } from "@react-navigation/native-stack";

import type { RootStackParams } from "./routes";

export const Stack = createNativeStackNavigator<RootStackParams>();
