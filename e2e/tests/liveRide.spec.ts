import type { TourResponse } from "../../client/src/api/generated";
import { buildGuidanceRoute } from "../../client/src/features/guidance/core/guidanceRoute";
import { expect, test as base } from "../support/fixtures";
import { buildFixOnRoute, getRiderMarker } from "../support/liveRide";
import type { Phone } from "../support/phone";
import { createTour } from "../support/tours";

/** Marta has started the ride and Jordi has joined it. Both are at the meeting point. */
const test = base.extend<{ ride: { tour: TourResponse; martaPhone: Phone; jordiPhone: Phone } }>({
  ride: async ({ createRider, openPhone }, provide) => {
    const marta = await createRider("Marta");
    const jordi = await createRider("Jordi");
    const tour = await createTour(marta, { members: [jordi] });
    const device = { position: buildFixOnRoute(tour, 0) };
    const martaPhone = await openPhone(marta, `/tours/${tour.id}`, device);
    const jordiPhone = await openPhone(jordi, `/tours/${tour.id}`, device);

    await martaPhone.getButton("Start Ride").click();
    await jordiPhone.getButton("Join ride").click();
    await expect(martaPhone.getButton("2 of 2 live")).toBeVisible();
    await provide({ tour, martaPhone, jordiPhone });
  },
});

test("acceptance check 5: a marker follows its rider within 5 s", async ({ ride }) => {
  await ride.jordiPhone.updateDevice({ position: { lat: 41.307, lon: 2.003, speedMps: 15 } });

  await expect(getRiderMarker(ride.martaPhone, "Jordi")).toHaveAttribute(
    "data-coordinate",
    "41.307,2.003",
    { timeout: 5000 },
  );
});

test("acceptance check 6: a rider who is offline for 70 s is greyed out", async ({ ride }) => {
  const { martaPhone, jordiPhone } = ride;
  await martaPhone.page.emulateMedia({ colorScheme: "dark" });
  await jordiPhone.updateDevice({ isOffline: true });
  await expect(jordiPhone.getText("Offline · positions are paused")).toBeVisible();

  await martaPhone.page.clock.setSystemTime(Date.now() + 70_000);

  await expect(martaPhone.getText("Jordi · last seen 1 min ago")).toBeInViewport({ ratio: 1 });
  await expect(getRiderMarker(martaPhone, "Jordi").getByTestId("marker-disc")).toHaveCSS(
    "background-color",
    "rgb(100, 116, 139)",
  );
});

test("two riders follow the route, see their gap change and exchange a signal", async ({
  ride,
}) => {
  const { tour, martaPhone, jordiPhone } = ride;

  await test.step("the instruction advances from turn to turn", async () => {
    let previousProgressM = 0;
    for (const { instruction, progressM } of buildGuidanceRoute(tour).turns) {
      const position = buildFixOnRoute(tour, (previousProgressM + progressM) / 2);
      await martaPhone.updateDevice({ position });
      await expect(martaPhone.page.getByTestId("guidance")).toContainText(instruction);
      previousProgressM = progressM;
    }
  });

  await test.step("the gap changes", async () => {
    await martaPhone.updateDevice({ position: buildFixOnRoute(tour, 3000) });
    await expect(martaPhone.getText("Jordi has fallen behind")).toBeVisible();
    await martaPhone.getButton("2 of 2 live").click();
    await expect(martaPhone.getText("3.0 km behind")).toBeVisible();
    await jordiPhone.updateDevice({ position: buildFixOnRoute(tour, 2600) });
    await expect(martaPhone.getText("400 m behind")).toBeVisible();
    await martaPhone.getButton("Close").click();
  });

  await test.step("a signal arrives", async () => {
    await jordiPhone.getButton("Signal").click();
    await jordiPhone.getButton("Need fuel").click();
    await expect(martaPhone.getText("Jordi needs fuel")).toBeVisible();
  });
});

test("sharing continues off the screen until the rider leaves the ride", async ({ ride }) => {
  const { martaPhone, jordiPhone } = ride;
  const marker = getRiderMarker(martaPhone, "Jordi");
  await jordiPhone.getButton("Minimise the ride").click();
  await jordiPhone.getButton("Back").click();
  await jordiPhone.updateDevice({ position: { lat: 41.307, lon: 2.003, speedMps: 15 } });
  await expect(marker).toHaveAttribute("data-coordinate", "41.307,2.003");

  await jordiPhone.getButton(/^Live ride/).click();
  await jordiPhone.getButton("Leave ride").click();
  await jordiPhone.page.getByRole("dialog").getByRole("button", { name: "Leave ride" }).click();

  await expect(marker).toBeHidden();
});

test("the host ends the ride for everyone", async ({ ride: { martaPhone, jordiPhone } }) => {
  await martaPhone.getButton("Show the riders").click();
  await martaPhone.getButton("End ride").click();
  await martaPhone.getButton("End for everyone").click();

  await expect(jordiPhone.getText("This ride has ended")).toBeVisible();
});
