import type { Child } from "@bookbag/api";
import { Span } from "@bookbag/ui";
import { Fragment } from "react";

import type { Detail } from "./itemDetails";

export interface DetailSpansProps {
  itemChildren: readonly Child[];
  details: readonly Detail[];
}

/** Fits a line at any text size. */
const MAX_UNBROKEN_LENGTH = 14;

/** Keeps a phrase such as "4 days left" on one line. */
function preventShortWrap(text: string): string {
  return text.length <= MAX_UNBROKEN_LENGTH ? text.replaceAll(" ", "\u00a0") : text;
}

/** "Amy, Leo · Oakfield · 4 days left" inside a `Text`, each name in its child's colour. */
export function DetailSpans({ itemChildren, details }: DetailSpansProps) {
  return (
    <>
      {itemChildren.map((child, index) => (
        <Fragment key={child.id}>
          {index > 0 && ", "}
          <Span childColour={child.colour} isStrong>
            {child.firstName}
          </Span>
        </Fragment>
      ))}
      {details.map(({ text, tone }, index) => (
        <Fragment key={index}>
          {(index > 0 || itemChildren.length > 0) && " · "}
          <Span tone={tone} isStrong={tone !== undefined}>
            {preventShortWrap(text)}
          </Span>
        </Fragment>
      ))}
    </>
  );
}
