export { CourseDetailScreen as default } from "../../../src/features/courses/screens/CourseDetailScreen";
