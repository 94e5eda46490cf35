export { BlockListScreen as default } from "../../../src/features/moderation/screens/BlockListScreen";
