import { useEffect, useState } from "react";

import { useHousehold } from "../features/household/useHousehold";
import { toLocalDate, type LocalDate } from "../format/dates";
import { useServices } from "../services/context";

const CHECK_INTERVAL_MS = 30_000;

/** Today in the household's time zone. It changes at midnight, and after a night in the background. */
export function useToday(): LocalDate {
  const { timeZone } = useHousehold();
  const { clock } = useServices();
  const [today, setToday] = useState(() => toLocalDate(clock.now(), timeZone));

  useEffect(() => {
    const timer = setInterval(() => setToday(toLocalDate(clock.now(), timeZone)), CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, timeZone]);

  return today;
}
