import { List, ListRow, Section, Spinner, type ListRowProps } from "@bookbag/ui";
import { useMutation } from "@tanstack/react-query";

import { showError } from "../../errors/showError";
import { useServices } from "../../services/context";
import { useApi } from "../../session/context";

export function ExportSection() {
  const api = useApi();
  return (
    <Section title="Your data">
      <List>
        <ExportRow
          icon="calendar"
          title="Export the plan"
          subtitle="A calendar file (.ics)"
          fileName="bookbag-plan.ics"
          mimeType="text/calendar"
          download={api.exportPlanIcs}
        />
        <ExportRow
          icon="export"
          title="Export everything"
          subtitle="Letters, plan and members (.json)"
          fileName="bookbag-household.json"
          mimeType="application/json"
          download={api.exportHouseholdJson}
        />
      </List>
    </Section>
  );
}

interface ExportRowProps extends Pick<ListRowProps, "icon" | "title" | "subtitle"> {
  fileName: string;
  mimeType: string;
  download: () => Promise<string>;
}

function ExportRow({ fileName, mimeType, download, ...rowProps }: ExportRowProps) {
  const { sharing } = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => sharing.shareFile({ name: fileName, mimeType, content: await download() }),
  });
  const exportFile = (): void => mutate(undefined, { onError: (error) => showError(error, exportFile) });
  return (
    <ListRow {...rowProps} isDisabled={isPending} trailing={isPending ? <Spinner /> : undefined} onPress={exportFile} />
  );
}
