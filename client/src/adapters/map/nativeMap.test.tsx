import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { NativeMapMarker } from "./NativeMapMarker";
import { NativeMapSurface } from "./NativeMapSurface";

jest.mock("react-native-maps", () => ({ __esModule: true, default: "MapView", Marker: "Marker" }));

describe("NativeMapSurface", () => {
  const surface = <NativeMapSurface camera={null} padding={{ top: 10, bottom: 20 }} />;

  it("sets no padding before the map is ready", () => {
    render(surface);

    expect(screen.root.props.mapPadding).toBeUndefined();
  });

  it("sets the padding once the map is ready", () => {
    render(surface);

    fireEvent(screen.root, "layout");
    fireEvent(screen.root, "mapReady");

    expect(screen.root).toHaveProp("mapPadding", { top: 10, bottom: 20, left: 0, right: 0 });
  });
});

describe("NativeMapMarker", () => {
  function buildMarker(appearanceKey: string) {
    return (
      <NativeMapMarker
        coordinate={{ lat: 41, lon: 2 }}
        appearanceKey={appearanceKey}
        accessibilityLabel="Pau"
      >
        {null}
      </NativeMapMarker>
    );
  }

  function renderDrawnMarker() {
    render(buildMarker("live"));
    act(() => jest.advanceTimersByTime(1000));
  }

  it("stops tracking view changes after a second", () => {
    renderDrawnMarker();

    expect(screen.root).toHaveProp("tracksViewChanges", false);
  });

  it("tracks view changes again when the appearance changes", () => {
    renderDrawnMarker();

    screen.rerender(buildMarker("stale"));

    expect(screen.root).toHaveProp("tracksViewChanges", true);
  });
});
