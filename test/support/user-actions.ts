import { act, fireEvent, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole("button", { name }));
}

export async function pressRadio(name: string | RegExp) {
  fireEvent.press(await screen.findByRole("radio", { name }));
}

export async function openTab(title: string) {
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${title}(, \\d+ new)?$`)));
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Drags the row whose swipe action is `title` left by `distance` points, and releases it. */
export async function swipeRow(title: string, distance: number) {
  const translation = { translationX: -distance };
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`swipe-${title}`), [{ translationX: 0 }, translation]),
  );
}
