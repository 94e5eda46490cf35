import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { NativeMapMarker } from "./NativeMapMarker";
import { NativeMapSurface } from "./NativeMapSurface";

jest.mock("react-native-maps", () => ({ __esModule: true, default: "MapView", Marker: "Marker" }));

describe("NativeMapSurface", () => {
  const map = { fitToCoordinates: jest.fn() };
  const listeners = { onGesture: jest.fn(), onViewportChange: jest.fn() };

  function renderSurface({ height }: { height: number }) {
    const camera = { bounds: { south: 41, west: 1, north: 42, east: 2 } };
    render(<NativeMapSurface camera={camera} padding={{ top: 10, bottom: 300 }} {...listeners} />, {
      createNodeMock: () => map,
    });
    fireEvent(screen.root, "layout", { nativeEvent: { layout: { width: 400, height } } });
  }

  it("sets no padding before the map is ready", () => {
    renderSurface({ height: 800 });

    expect(screen.root.props.mapPadding).toBeUndefined();
  });

  it("sets the padding once the map is ready", () => {
    renderSurface({ height: 800 });

    fireEvent(screen.root, "mapReady");

    expect(screen.root).toHaveProp("mapPadding", { top: 10, bottom: 300, left: 0, right: 0 });
  });

  it("shows the first bounds without an animation", () => {
    renderSurface({ height: 800 });

    fireEvent(screen.root, "mapReady");

    expect(map.fitToCoordinates).toHaveBeenCalledWith(
      [
        { latitude: 41, longitude: 1 },
        { latitude: 42, longitude: 2 },
      ],
      expect.objectContaining({ animated: false }),
    );
  });

  it("leaves the camera alone when the padding covers the map, as in a split screen", () => {
    renderSurface({ height: 320 });

    fireEvent(screen.root, "mapReady");

    expect(map.fitToCoordinates).not.toHaveBeenCalled();
  });

  it.each([
    ["a drag", "panDrag", {}],
    ["a double tap", "doublePress", {}],
    ["a second finger", "touchStart", { touches: [{}, {}] }],
  ])("reports %s as a gesture", (_description, eventName, nativeEvent) => {
    renderSurface({ height: 800 });

    fireEvent(screen.root, eventName, { nativeEvent });

    expect(listeners.onGesture).toHaveBeenCalledTimes(1);
  });

  it("does not report a single touch as a gesture", () => {
    renderSurface({ height: 800 });

    fireEvent(screen.root, "touchStart", { nativeEvent: { touches: [{}] } });

    expect(listeners.onGesture).not.toHaveBeenCalled();
  });

  it("reports the viewport inside the padding", () => {
    renderSurface({ height: 800 });

    fireEvent(screen.root, "regionChangeComplete", {
      latitude: 60,
      longitude: 2,
      longitudeDelta: 0.018,
    });

    expect(listeners.onViewportChange).toHaveBeenCalledWith({
      center: { lat: 60, lon: 2 },
      metersPerPoint: expect.closeTo(2.5),
      width: 400,
      height: 490,
    });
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

  it("keeps the largest size that its content has had", () => {
    renderDrawnMarker();

    fireEvent(screen.getByLabelText("Pau"), "layout", {
      nativeEvent: { layout: { width: 170, height: 52 } },
    });

    expect(screen.getByLabelText("Pau")).toHaveStyle({ minWidth: 170, minHeight: 52 });
  });
});
