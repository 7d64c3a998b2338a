import { CommonActions, createNavigationContainerRef } from "@react-navigation/native";

type RouteParams = ReactNavigation.RootParamList;

/** Opens screens from code that runs without React, such as a tap on a notification. */
export function createNavigation() {
  const ref = createNavigationContainerRef<RouteParams>();
  let pendingRoute: { name: string; params?: object } | undefined;

  /** The root navigator calls this whenever its state changes. */
  function openPendingRoute() {
    if (!pendingRoute || !ref.isReady()) return;
    const { name, params } = pendingRoute;
    if (!ref.getRootState()?.routeNames.includes(name)) return;
    pendingRoute = undefined;
    ref.dispatch(CommonActions.navigate(name, params, { pop: true }));
  }

  /** Opens the route now, or as soon as the navigator is mounted and has it. */
  function openRoute<Name extends keyof RouteParams>(name: Name, params?: RouteParams[Name]) {
    pendingRoute = { name, params };
    openPendingRoute();
  }

  return { ref, openRoute, openPendingRoute };
}

export type Navigation = ReturnType<typeof createNavigation>;
