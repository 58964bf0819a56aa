import TextRecognition from "@react-native-ml-kit/text-recognition";

import type { TextRecognitionService } from "../textRecognition";

export const nativeTextRecognition: TextRecognitionService = {
  async recognizeLines(imageUri) {
    const { blocks } = await TextRecognition.recognize(imageUri);
    return blocks.flatMap(({ lines }) => lines.map(({ text, frame }) => ({ text, frame })));
  },
};
