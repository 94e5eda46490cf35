export { TourDetailScreen as default } from "../../../../src/features/tours/screens/TourDetailScreen";
