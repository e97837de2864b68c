import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";

import { DeviceDatePicker } from "@/services/device/DeviceDatePicker";
import type { DatePickerProps } from "@/services/services";

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

beforeEach(() => jest.clearAllMocks());

function renderPicker(overrides: Partial<DatePickerProps> = {}) {
  const props = { title: "Date", value: "2027-01-07", onSelect: jest.fn(), onCancel: jest.fn() };
  render(<DeviceDatePicker {...props} {...overrides} />);
  return props;
}

function getDialogOptions() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

function confirmDialog(localTime: string) {
  const nativeEvent = { timestamp: Date.parse(localTime), utcOffset: 0 };
  getDialogOptions()?.onValueChange?.({ nativeEvent }, new Date(localTime));
}

test("opens at local noon with bounds that span whole days", () => {
  renderPicker({ minimumDate: "2027-01-01", maximumDate: "2027-01-08" });

  expect(getDialogOptions()).toMatchObject({
    mode: "date",
    value: new Date("2027-01-07T12:00"),
    minimumDate: new Date("2027-01-01T00:00"),
    maximumDate: new Date("2027-01-08T23:59:59.999"),
  });
});

test("selects the local date of a late-evening instant", () => {
  const { onSelect } = renderPicker();

  confirmDialog("2027-01-05T23:30");

  expect(onSelect.mock.calls).toEqual([["2027-01-05"]]);
});

test("cancels when the dialog is dismissed", () => {
  const { onCancel } = renderPicker();

  getDialogOptions()?.onDismiss?.();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test("cancels when the dialog fails to open", () => {
  const { onCancel } = renderPicker();

  getDialogOptions()?.onError?.(new Error("E_NO_ACTIVITY"));

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test("calls the latest onSelect without opening a second dialog", () => {
  const props = renderPicker();
  const latestOnSelect = jest.fn();
  screen.rerender(<DeviceDatePicker {...props} onSelect={latestOnSelect} />);

  confirmDialog("2027-01-05T12:00");

  expect(latestOnSelect).toHaveBeenCalledWith("2027-01-05");
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test("dismisses the dialog on unmount", () => {
  renderPicker();

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("date");
});
