import type { SourceFile } from "@bookbag/api";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabParams = {
  Plan: { date?: string } | undefined;
  Sources: undefined;
  Ask: undefined;
  Household: undefined;
};

/** The screens of a household's member. */
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  ItemDetail: { itemId: string };
  ItemEditor: { itemId?: string; sourceId?: string; date?: string; childId?: string } | undefined;
  ReviewQueue: { itemId: string } | undefined;
  Payments: { childId?: string } | undefined;

  SourceViewer: { sourceId: string; highlight?: { start: number; end: number } };
  SourcePhoto: { sourceId: string; file: SourceFile; title: string };
  SnapLetter: { opensCamera: boolean } | undefined;
  PasteText: undefined;
  SharedDocuments: undefined;

  ForwardingAddress: { isFirstVisit: boolean } | undefined;
  Member: { memberId: string };
  Invite: undefined;
  InviteDetail: { inviteId: string };
  ChildEditor: { childId: string } | undefined;
  SchoolEditor: { schoolId: string } | undefined;
  Settings: undefined;
  SendingAddresses: undefined;
  Join: undefined;
  Paywall: undefined;
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackScreenProps<"Tabs">
>;

declare global {
  namespace ReactNavigation {
    // Types `useNavigation()`.
    interface RootParamList extends StackParams {}
  }
}
