import { fireEvent, renderHook, screen } from "@testing-library/react-native";
import type { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { useScrollIntoView } from "@/components/screens/useScrollIntoView";

import { flushUpdates, getButton, renderApp } from "../support/renderApp";

function createView(top: number, height: number) {
  return { measureInWindow: (callback) => callback(0, top, 390, height) } as View;
}

/** Requests a 20-point view that lies 500 points down a 600-point viewport. */
async function requestScroll(bottomInset: number) {
  const scrollTo = jest.fn();
  const { current } = renderHook(() => useScrollIntoView(() => bottomInset)).result;
  current.scrollViewRef.current = { scrollTo };
  current.viewportRef.current = createView(100, 600);
  current.contentRef.current = createView(100, 900);

  current.scrollIntoView(createView(600, 20));
  await flushUpdates();
  return scrollTo;
}

test("does not scroll to a view that is visible", async () => {
  expect(await requestScroll(0)).not.toHaveBeenCalled();
});

test("centers a view that the keyboard covers in the area above the keyboard", async () => {
  expect(await requestScroll(300)).toHaveBeenCalledWith({ y: 360 });
});

test("keeps the caret above a footer that has two buttons", async () => {
  await renderApp({ route: "/subjects/new" });

  fireEvent(getButton("Save"), "layout", { nativeEvent: { layout: { height: 128 } } });

  expect(
    screen.UNSAFE_getAllByType(KeyboardAwareScrollView).map(({ props }) => props.bottomOffset),
  ).toContain(182);
});
