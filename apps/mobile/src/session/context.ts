import type { Api } from "@bookbag/api";
import { useStore } from "zustand";

import { useServices } from "../services/context";
import { getSession, type Session, type SessionState } from "./session";

export function useSession(): Session {
  return getSession(useServices());
}

export function useSessionState(): SessionState {
  return useStore(useSession().store);
}

export function useApi(): Api {
  return useSession().api;
}
