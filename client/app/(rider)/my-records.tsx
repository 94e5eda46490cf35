export { MyRecordsScreen as default } from "../../src/features/courses/screens/MyRecordsScreen";
