import { fireEvent, render, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";

import { LetterReader } from "./LetterReader";

const text = "Dear parents,\n\nPay by Friday.";

beforeEach(() => jest.clearAllMocks());

function findLayoutListener(element) {
  return element.props.onLayout ? element : findLayoutListener(element.parent);
}

/** Reports the layout of the card, then of the second paragraph. */
async function reportLayouts() {
  const reportLayout = (paragraph, layout) =>
    fireEvent(findLayoutListener(screen.getByText(paragraph)), "layout", { nativeEvent: { layout } });
  await reportLayout("Dear parents,", { y: 600, height: 900 });
  await reportLayout("Pay by Friday.", { y: 400, height: 100 });
}

test("opens with the highlight near the top", async () => {
  await render(
    <LetterReader title="The email" text={text} highlight={{ start: 22, end: 28 }}>
      {null}
    </LetterReader>,
  );

  await reportLayouts();

  // The highlight starts halfway through its paragraph, and 140 px of context stay above it.
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 600 + 400 + 50 - 140, animated: false });
});

test("opens at the top when nothing is highlighted", async () => {
  await render(
    <LetterReader title="The email" text={text}>
      {null}
    </LetterReader>,
  );

  await reportLayouts();

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
