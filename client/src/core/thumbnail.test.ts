import { projectSegmentsToSquare } from "./thumbnail";

it("fits a northbound line between the margins, with north at the top", () => {
  const line = [
    { lat: 41, lon: 2 },
    { lat: 42, lon: 2 },
  ];

  expect(projectSegmentsToSquare([line], 100, 10).flat()).toEqual([
    { x: 50, y: 90 },
    { x: 50, y: 10 },
  ]);
});

it("draws a degree of longitude half as long as a degree of latitude at 60° north", () => {
  const line = [
    { lat: 59.5, lon: 10 },
    { lat: 60.5, lon: 11 },
  ];

  expect(projectSegmentsToSquare([line], 100, 10).flat()).toEqual([
    { x: expect.closeTo(30), y: 90 },
    { x: expect.closeTo(70), y: 10 },
  ]);
});

it("centers a single point", () => {
  expect(projectSegmentsToSquare([[{ lat: 41, lon: 2 }]], 100, 10)).toEqual([[{ x: 50, y: 50 }]]);
});
