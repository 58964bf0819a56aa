import { BackHeader, Screen, ZoomableImage } from "@bookbag/ui";

import type { StackScreenProps } from "../../navigation/types";
import { QueryState } from "../../sync";
import { useSourceFileUri } from "./useSourceDetail";

export function SourcePhotoScreen({ navigation, route }: StackScreenProps<"SourcePhoto">) {
  const { sourceId, file, title } = route.params;
  const query = useSourceFileUri(sourceId, file);
  return (
    <Screen isScrollable={!query.data} header={<BackHeader title={title} isModal onBack={() => navigation.goBack()} />}>
      <QueryState query={query}>
        {(uri) => uri && <ZoomableImage uri={uri} label={`Photo of ${title.toLowerCase()}`} />}
      </QueryState>
    </Screen>
  );
}
