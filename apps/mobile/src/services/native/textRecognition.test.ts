import TextRecognition from "@react-native-ml-kit/text-recognition";

import { nativeTextRecognition } from "./textRecognition";

test("returns the lines of every block with their frames", async () => {
  const frame = { left: 1, top: 2, width: 3, height: 4 };
  const buildBlock = (text: string) => ({
    text,
    recognizedLanguages: [],
    lines: [{ text, frame, elements: [], recognizedLanguages: [] }],
  });
  jest
    .spyOn(TextRecognition, "recognize")
    .mockResolvedValue({ text: "", blocks: [buildBlock("Monday"), buildBlock("PE")] });

  expect(await nativeTextRecognition.recognizeLines("file:///page.jpg")).toEqual([
    { text: "Monday", frame },
    { text: "PE", frame },
  ]);
});
