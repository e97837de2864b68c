import { fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import { OverlayHost } from "@/components/overlays/OverlayHost";
import { DeviceDatePicker } from "@/services/device/DeviceDatePicker";
import type { DatePickerProps } from "@/services/services";
import { ThemeProvider } from "@/theme/ThemeProvider";

import { flushUpdates, getButton } from "../../support/renderApp";

async function renderPicker(overrides: Partial<DatePickerProps> = {}) {
  const props = { title: "Date", value: "2027-01-07", onSelect: jest.fn(), onCancel: jest.fn() };
  renderRouter({
    index: () => (
      <ThemeProvider appearance="dark">
        <OverlayHost>
          <DeviceDatePicker {...props} {...overrides} />
        </OverlayHost>
      </ThemeProvider>
    ),
  });
  await flushUpdates();
  return props;
}

/** The native view has no role or label in Jest. */
function getNativePicker() {
  return screen.UNSAFE_getByProps({ displayIOS: "inline" });
}

function tapCalendarDate(localTime: string) {
  fireEvent(getNativePicker(), "change", { nativeEvent: { timestamp: Date.parse(localTime) } });
}

test("shows local noon with bounds that span whole days", async () => {
  await renderPicker({ minimumDate: "2027-01-01", maximumDate: "2027-01-08" });

  expect(getNativePicker().props).toMatchObject({
    date: Date.parse("2027-01-07T12:00"),
    minimumDate: Date.parse("2027-01-01T00:00"),
    maximumDate: Date.parse("2027-01-08T23:59:59.999"),
  });
});

test("follows the app's color scheme", async () => {
  await renderPicker();

  expect(getNativePicker().props.themeVariant).toBe("dark");
});

test("selects the last tapped date on Done", async () => {
  const { onSelect } = await renderPicker();
  tapCalendarDate("2027-01-04T12:00");
  tapCalendarDate("2027-01-05T23:30");

  fireEvent.press(getButton("Done"));

  expect(onSelect.mock.calls).toEqual([["2027-01-05"]]);
});

test("cancels without selecting on Close", async () => {
  const { onSelect, onCancel } = await renderPicker();
  tapCalendarDate("2027-01-04T12:00");

  fireEvent.press(getButton("Close"));
  await flushUpdates();

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onSelect).not.toHaveBeenCalled();
});

test.each([
  { bounds: { maximumDate: "2027-01-03" }, expectedDate: "2027-01-03" },
  { bounds: { minimumDate: "2027-02-01" }, expectedDate: "2027-02-01" },
])("selects the bound $expectedDate for a value beyond it", async ({ bounds, expectedDate }) => {
  const { onSelect } = await renderPicker(bounds);

  fireEvent.press(getButton("Done"));

  expect(onSelect).toHaveBeenCalledWith(expectedDate);
});
