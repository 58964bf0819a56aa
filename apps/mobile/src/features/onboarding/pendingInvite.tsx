import { useEffect, useMemo, useState, type ReactNode } from "react";

import { createRequiredContext } from "../../createRequiredContext";
import { useServices } from "../../services/context";

export interface PendingInvite {
  code: string;
  invitedEmail?: string;
}

interface PendingInviteState {
  invite: PendingInvite | null;
  setInvite: (invite: PendingInvite | null) => void;
}

const [PendingInviteContext, usePendingInvite] = createRequiredContext<PendingInviteState>("PendingInviteContext");

export { usePendingInvite };

/** Returns null unless `url` is the link of an invite mail. */
export function parseInviteLink(url: string): PendingInvite | null {
  const params = new URLSearchParams(/^bookbag:\/\/invite\/?\?([^#]*)/i.exec(url)?.[1]);
  const code = params.get("code");
  return code ? { code, invitedEmail: params.get("email") ?? undefined } : null;
}

/** Holds an invite while its user signs in or leaves another household. */
export function PendingInviteProvider({ children }: { children: ReactNode }) {
  const { links } = useServices();
  const [invite, setInvite] = useState<PendingInvite | null>(null);
  useEffect(() => links.subscribe((url) => setInvite((current) => parseInviteLink(url) ?? current)), [links]);
  const state = useMemo(() => ({ invite, setInvite }), [invite]);
  return <PendingInviteContext value={state}>{children}</PendingInviteContext>;
}
