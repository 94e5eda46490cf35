import { ActionSheetIOS, Linking } from "react-native";

import { navigationApps } from "./navigationApps";

function chooseApp(title: string) {
  jest.mocked(Linking.canOpenURL).mockResolvedValue(true);
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  jest
    .spyOn(ActionSheetIOS, "showActionSheetWithOptions")
    .mockImplementation(({ options }, selectOption) => selectOption(options.indexOf(title)));
}

it.each([
  { title: "Apple Maps", expectedUrlPattern: /^maps:.*daddr=41\.305,2\.006/ },
  { title: "Google Maps", expectedUrlPattern: /google.*destination=41\.305,2\.006/ },
  { title: "Waze", expectedUrlPattern: /^waze:.*ll=41\.305,2\.006/ },
])("opens $title with directions to the coordinate", async ({ title, expectedUrlPattern }) => {
  chooseApp(title);

  await navigationApps.openDirections({ lat: 41.305, lon: 2.006 });

  expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringMatching(expectedUrlPattern));
});
