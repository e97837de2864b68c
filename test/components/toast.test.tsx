import { act } from "@testing-library/react-native";

import { showToast } from "@/components/feedback/toast";

import { getButton, renderApp } from "../support/renderApp";

test("the action keeps a touch that the swipe responder requests", async () => {
  await renderApp();

  await act(async () => showToast("Logged", { action: { label: "Undo", onPress: jest.fn() } }));

  expect(getButton("Undo").props.onResponderTerminationRequest()).toBe(false);
});
