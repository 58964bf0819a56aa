import type { Child } from "@bookbag/api";
import { Span } from "@bookbag/ui";
import { Fragment } from "react";

import type { Detail } from "./itemDetails";

export interface DetailSpansProps {
  itemChildren: readonly Child[];
  details: readonly Detail[];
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
            {text}
          </Span>
        </Fragment>
      ))}
    </>
  );
}
