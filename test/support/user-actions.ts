import { fireEvent, screen } from "@testing-library/react-native";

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
