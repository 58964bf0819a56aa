import type { Services } from ".";
import { createRequiredContext } from "../createRequiredContext";

export const [ServicesContext, useServices] = createRequiredContext<Services>("ServicesContext");
