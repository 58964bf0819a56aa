/** Drives the app by the roles and labels that a screen reader announces. */
import type { Page } from "playwright-core";

const TAPPABLE_ROLES = ["button", "tab", "radio", "checkbox", "switch", "link"] as const;

export interface Controls {
  page: Page;
  /** Taps, in turn, the visible control whose label starts with each of `labels`. */
  tap(...labels: (string | RegExp)[]): Promise<void>;
  /** Scrolls the screen until `text` is in its middle, or as near as it goes. */
  scrollTo(text: string | RegExp): Promise<void>;
  /** Types into the visible field labelled `label`. */
  fill(label: string, text: string): Promise<void>;
  /** Types without a tap, once the field labelled `label` has the focus. */
  typeInFocusedField(label: string, text: string): Promise<void>;
  waitForText(text: string | RegExp): Promise<void>;
}

export function createControls(page: Page): Controls {
  const findText = (text: string | RegExp) => page.getByText(text).filter({ visible: true });
  return {
    page,
    async tap(...labels) {
      for (const label of labels) {
        const name = typeof label === "string" ? new RegExp(`^${label.replace(/[^\w\s’]/g, "\\$&")}`) : label;
        const controls = TAPPABLE_ROLES.map((role) => page.getByRole(role, { name })).reduce((all, next) =>
          all.or(next),
        );
        await controls.last().tap();
      }
    },
    scrollTo: (text) =>
      findText(text)
        .last()
        .evaluate((element) => element.scrollIntoView({ block: "center" })),
    fill: (label, text) => page.getByRole("textbox", { name: label }).last().fill(text),
    typeInFocusedField: (label, text) =>
      page.getByRole("textbox", { name: label }).and(page.locator(":focus")).fill(text),
    waitForText: (text) => findText(text).first().waitFor(),
  };
}
