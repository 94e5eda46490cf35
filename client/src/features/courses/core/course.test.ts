import { buildCourse } from "../../../testing/courseFactories";
import { mergeOwnCourses } from "./course";

it("sorts a local course between the server's by date", () => {
  const courses = mergeOwnCourses(
    [{ ...buildCourse({ id: "local", startedAt: "2027-01-02T00:00:00Z" }), syncState: "local" }],
    [
      buildCourse({ id: "imported", startedAt: null, createdAt: "2027-01-03T00:00:00Z" }),
      buildCourse({ id: "oldest", startedAt: "2027-01-01T00:00:00Z" }),
    ],
  );

  expect(courses.map(({ id }) => id)).toEqual(["imported", "local", "oldest"]);
});

it("lists a course once, as Course Detail shows it, when the response to its upload was lost", () => {
  const courses = mergeOwnCourses([{ ...buildCourse(), syncState: "failed" }], [buildCourse()]);

  expect(courses.map(({ syncState }) => syncState)).toEqual(["failed"]);
});

it("prefers the server's copy of a synced course", () => {
  const courses = mergeOwnCourses(
    [{ ...buildCourse(), syncState: "synced" }],
    [buildCourse({ name: "Renamed" })],
  );

  expect(courses.map(({ name }) => name)).toEqual(["Renamed"]);
});
