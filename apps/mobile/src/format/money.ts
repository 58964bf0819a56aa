/** "£12.50", or "£5" for whole pounds. */
export function formatPence(pence: number): string {
  const fractionDigits = pence % 100 === 0 ? 0 : 2;
  return (pence / 100).toLocaleString("en-GB", {
    style: "currency",
    currency: "GBP",
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}

/** Reads "12.5", "£1,200", "12,50" or "50p" as pence. Returns null when `text` is not an amount. */
export function parsePence(text: string): number | null {
  const compact = text.replace(/[£\s]/g, "").replace(/,(?=\d{3})/g, "");
  if (/^\d+p$/i.test(compact)) return parseInt(compact, 10);
  if (!/^(\d+[.,]?\d{0,2}|[.,]\d{1,2})$/.test(compact)) return null;
  return Math.round(Number(compact.replace(",", ".")) * 100);
}
