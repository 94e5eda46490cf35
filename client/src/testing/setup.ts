import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
// expo-router's testing library substitutes this mock, which breaks swipes, drags and sheets.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));
// Metro bundles this source. In the CommonJS build, Babel does not recognize the worklets.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  jest.requireActual("react-native-gesture-handler/src/components/ReanimatedSwipeable"),
);

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
// FlashList 2.0.2's own jestSetup refers to an export that the package does not have.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));
