import { Banner } from "@bookbag/ui";
import { useNavigation } from "@react-navigation/native";

import { formatCount } from "../../format/text";
import { draftStore } from "./draftStore";

/** Leads back to whatever was captured and never uploaded. */
export function DraftBanners() {
  const navigation = useNavigation();
  const { pages, documents, text } = draftStore.useState();
  return (
    <>
      {pages.length > 0 && (
        <Banner
          icon="camera"
          title={`${formatCount(pages.length, "page")} not uploaded yet`}
          onPress={() => navigation.navigate("SnapLetter")}
        />
      )}
      {documents.length > 0 && (
        <Banner
          icon="file"
          title={`${formatCount(documents.length, "PDF")} not uploaded yet`}
          onPress={() => navigation.navigate("SharedDocuments")}
        />
      )}
      {text.trim() !== "" && (
        <Banner icon="text" title="1 message not sent yet" onPress={() => navigation.navigate("PasteText")} />
      )}
    </>
  );
}
