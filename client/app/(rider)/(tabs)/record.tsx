export { RecordScreen as default } from "../../../src/features/recording/screens/RecordScreen";
