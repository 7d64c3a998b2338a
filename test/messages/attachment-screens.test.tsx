import { act, screen, waitFor } from "@testing-library/react-native";

import { pressButton } from "../support/user-actions";
import { renderConversation } from "./conversation-support";
import { PDF_FILE } from "./support";

describe("the conversation screen", () => {
  it("hands an SVG file to the system instead of rendering it", async () => {
    const { adapters, backend, conversationId } = await renderConversation();
    const attachment = { ...PDF_FILE, fileKey: "key", name: "logo.svg", mime: "image/svg+xml" };
    act(() => void backend.messages.addMessage(conversationId, { attachment }));

    await pressButton(/^File: logo.svg/);

    const expectedUrls = ["https://phone.example.com/signed-files/key"];
    await waitFor(() => expect(adapters.attachmentFiles.openedUrls).toEqual(expectedUrls));
  });

  describe("with a video", () => {
    const PLAYER_LABEL = /Fake video player: .*signed-files\/key/;

    async function openVideo() {
      const { backend, conversationId } = await renderConversation();
      const attachment = { ...PDF_FILE, fileKey: "key", name: "tour.mp4", mime: "video/mp4" };
      act(() => void backend.messages.addMessage(conversationId, { attachment }));
      await pressButton("Video: tour.mp4");
      return backend;
    }

    it("plays it", async () => {
      await openVideo();

      expect(await screen.findByLabelText(PLAYER_LABEL)).toBeOnTheScreen();
    });

    it("releases the player when a call rings", async () => {
      const backend = await openVideo();
      await screen.findByLabelText(PLAYER_LABEL);

      act(() => void backend.calls.ringUser());

      await screen.findByText("You can watch this video after your call.");
      expect(screen.queryByLabelText(PLAYER_LABEL)).toBeNull();
    });
  });
});
