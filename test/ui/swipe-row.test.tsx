import { render, waitFor } from "@testing-library/react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { SwipeRow } from "@/components/ui/swipe-row";
import { Text } from "@/components/ui/text";

import { swipeRow } from "../support/user-actions";

function renderRow() {
  const onSwipe = jest.fn();
  render(
    <GestureHandlerRootView>
      <SwipeRow title="Delete" icon="delete" onSwipe={onSwipe}>
        <Text>Row</Text>
      </SwipeRow>
    </GestureHandlerRootView>,
  );
  return onSwipe;
}

describe("SwipeRow", () => {
  it("runs its action once after a long swipe", async () => {
    const onSwipe = renderRow();

    await swipeRow("Delete", 100);

    await waitFor(() => expect(onSwipe).toHaveBeenCalledTimes(1));
  });

  it("does nothing after a short swipe", async () => {
    const onSwipe = renderRow();

    await swipeRow("Delete", 40);

    expect(onSwipe).not.toHaveBeenCalled();
  });
});
