import { createDefaultDetails, createDefaultTitle, createDetailsSchema } from "./tourDetails";

const NOW = new Date(2027, 0, 9, 18, 30);

function buildWaypoint(name: string, lat: number) {
  return { id: name, name, lat, lon: 2 };
}

it("starts a new tour tomorrow at 09:00, for friends", () => {
  expect(createDefaultDetails(NOW)).toMatchObject({
    startAt: new Date(2027, 0, 10, 9, 0),
    visibility: "friends",
  });
});

describe("createDetailsSchema", () => {
  const initialStartAt = new Date(2027, 0, 9, 9, 0);

  it.each([
    { description: "a future time", startAt: new Date(2027, 0, 9, 19, 0), isValid: true },
    { description: "5 minutes ago", startAt: new Date(2027, 0, 9, 18, 25), isValid: true },
    { description: "an hour ago", startAt: new Date(2027, 0, 9, 17, 30), isValid: false },
    { description: "an unchanged past time", startAt: initialStartAt, isValid: true },
  ])("validates $description as $isValid", ({ startAt, isValid }) => {
    jest.setSystemTime(NOW);
    const details = { ...createDefaultDetails(NOW), title: "Garraf bends", startAt };

    expect(createDetailsSchema(initialStartAt).safeParse(details).success).toBe(isValid);
  });
});

describe("createDefaultTitle", () => {
  const gava = buildWaypoint("Gavà", 41.3);
  const gelida = buildWaypoint("Gelida", 41.4);

  it("names both ends", () => {
    expect(createDefaultTitle([gava, gelida])).toBe("Gavà to Gelida");
  });

  it("calls a route that ends in its starting town a round trip", () => {
    expect(createDefaultTitle([gava, gelida, buildWaypoint("Gavà", 41.301)])).toBe(
      "Gavà round trip",
    );
  });

  it("is empty when it would exceed the title's limit", () => {
    expect(createDefaultTitle([gava, buildWaypoint("x".repeat(53), 41.4)])).toBe("");
  });
});
