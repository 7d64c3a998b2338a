import { StackActions, useNavigation, useRoute } from "@react-navigation/native";
import { useCallback } from "react";

/** Removes this screen from the stack. `goBack` would remove whichever screen lies on top of it. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  const { key } = useRoute();
  return useCallback(
    () =>
      navigation.dispatch({
        ...StackActions.pop(),
        source: key,
        target: navigation.getState()?.key,
      }),
    [navigation, key],
  );
}
