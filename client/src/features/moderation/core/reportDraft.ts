import { z } from "zod";

import type { ReportReason } from "../../../api/generated";
import { createTextSchema } from "../../../core/text";

export const MAX_DETAILS_LENGTH = 500;

export const reportDraftSchema = z.object({
  reason: z.custom<ReportReason>(),
  details: createTextSchema({ maxLength: MAX_DETAILS_LENGTH }),
});
