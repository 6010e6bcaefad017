import { MenuView } from "@expo/ui/community/menu";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform, Text } from "react-native";
import { WebView } from "react-native-webview";

import { DatePicker } from "../date-picker";
import { HtmlView } from "../html-view";
import { Menu } from "../menu";

describe("DatePicker", () => {
  const props = { label: "Date", value: "2023-10-23", accentColor: "#2F4FD8", onDismiss() {} };

  function getPickerOptions() {
    return Platform.OS === "android"
      ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0]
      : screen.UNSAFE_getByType(DateTimePicker).props;
  }

  test("opens at local midnight of the value", () => {
    render(<DatePicker {...props} onChange={jest.fn()} />);

    expect(getPickerOptions().value).toEqual(new Date(2023, 9, 23));
  });

  test("reports the local calendar date of the selection", () => {
    const onChange = jest.fn();
    render(<DatePicker {...props} onChange={onChange} />);

    getPickerOptions().onValueChange({}, new Date(2023, 9, 25, 23, 30));

    expect(onChange).toHaveBeenCalledWith("2023-10-25");
  });

  test("a selection closes Android's dialog and leaves iOS's calendar open", () => {
    const onDismiss = jest.fn();
    render(<DatePicker {...props} onChange={jest.fn()} onDismiss={onDismiss} />);

    getPickerOptions().onValueChange({}, new Date(2023, 9, 25));

    expect(onDismiss).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
  });

  test("opens one dialog on Android, however often it renders, and none on iOS", () => {
    render(<DatePicker {...props} onChange={jest.fn()} />);

    screen.rerender(<DatePicker {...props} onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
  });
});

describe("Menu", () => {
  const items = [
    { title: "Edit", onSelect: jest.fn() },
    { title: "Delete", onSelect: jest.fn(), isDestructive: true },
  ];

  beforeEach(() => {
    render(
      <Menu label="Actions" items={items}>
        <Text>…</Text>
      </Menu>,
    );
  });

  test("has a labelled trigger", () => {
    expect(screen.getByRole("button", { name: "Actions" })).toBeOnTheScreen();
  });

  test("runs only the selected item", () => {
    fireEvent(screen.UNSAFE_getByType(MenuView), "pressAction", { nativeEvent: { event: "1" } });

    expect(items.map((item) => item.onSelect.mock.calls.length)).toEqual([0, 1]);
  });
});

test("the trigger of a flexible Menu takes the width that its parent gives it", () => {
  render(
    <Menu label="Choose" items={[]} style={{ flex: 1 }}>
      <Text>Choose</Text>
    </Menu>,
  );
  const trigger = screen.getByRole("button", { name: "Choose" });

  fireEvent(trigger, "layout", { nativeEvent: { layout: { width: 175 } } });

  expect(trigger).toHaveStyle({ width: 175 });
});

describe("HtmlView", () => {
  test("scrolls inside a scrolling form", () => {
    render(<HtmlView label="Preview" html="<p>Report</p>" />);

    expect(screen.UNSAFE_getByType(WebView).props.nestedScrollEnabled).toBe(true);
  });

  test.each([
    ["about:blank", true],
    ["https://example.com/", false],
  ])("loading %s is allowed: %s", (url, expected) => {
    render(<HtmlView label="Preview" html="<p>Report</p>" />);

    const { onShouldStartLoadWithRequest } = screen.UNSAFE_getByType(WebView).props;

    expect(onShouldStartLoadWithRequest({ url })).toBe(expected);
  });
});
