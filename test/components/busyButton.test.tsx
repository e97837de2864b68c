import { act, render, screen, userEvent } from "@testing-library/react-native";
import { ActivityIndicator } from "react-native";

import { Button } from "@/components/controls/Button";

test("a busy button shows its spinner at once by default", () => {
  render(<Button label="Export" isBusy onPress={jest.fn()} />);

  expect(screen.UNSAFE_queryAllByType(ActivityIndicator)).toHaveLength(1);
});

test.each([
  [249, 0],
  [250, 1],
])(
  "after %i ms a button with isSpinnerDelayed has %i spinners",
  async (elapsedMilliseconds, expectedCount) => {
    render(<Button label="Save" isBusy isSpinnerDelayed onPress={jest.fn()} />);

    await act(() => jest.advanceTimersByTimeAsync(elapsedMilliseconds));

    expect(screen.UNSAFE_queryAllByType(ActivityIndicator)).toHaveLength(expectedCount);
  },
);

test("a busy button ignores a press before its spinner appears", async () => {
  const onPress = jest.fn();
  render(<Button label="Save" isBusy isSpinnerDelayed onPress={onPress} />);

  await userEvent.press(screen.getByRole("button", { name: "Save", busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});
