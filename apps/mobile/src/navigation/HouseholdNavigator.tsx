import type { InitialState } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { PaywallScreen } from "../features/billing/PaywallScreen";
import { PasteTextScreen } from "../features/capture/PasteTextScreen";
import { SharedDocumentsScreen } from "../features/capture/SharedDocumentsScreen";
import { SnapLetterScreen } from "../features/capture/SnapLetterScreen";
import { ChildEditorScreen } from "../features/household/ChildEditorScreen";
import { InviteDetailScreen } from "../features/household/InviteDetailScreen";
import { InviteScreen } from "../features/household/InviteScreen";
import { MemberScreen } from "../features/household/MemberScreen";
import { SchoolEditorScreen } from "../features/household/SchoolEditorScreen";
import { ForwardingAddressScreen } from "../features/onboarding/ForwardingAddressScreen";
import { SwitchHouseholdScreen } from "../features/onboarding/SwitchHouseholdScreen";
import { ItemDetailScreen } from "../features/plan/ItemDetailScreen";
import { ItemEditorScreen } from "../features/plan/ItemEditorScreen";
import { PaymentsScreen } from "../features/plan/PaymentsScreen";
import { ReviewQueueScreen } from "../features/review/ReviewQueueScreen";
import { SendingAddressesScreen } from "../features/settings/SendingAddressesScreen";
import { SettingsScreen } from "../features/settings/SettingsScreen";
import { SourcePhotoScreen } from "../features/sources/SourcePhotoScreen";
import { SourceViewerScreen } from "../features/sources/SourceViewerScreen";
import { HouseholdEffects } from "./HouseholdEffects";
import { Tabs } from "./Tabs";
import { ThemedNavigationContainer } from "./ThemedNavigationContainer";
import type { StackParams } from "./types";

const Stack = createNativeStackNavigator<StackParams>();

const newHouseholdState: InitialState = {
  routes: [{ name: "Tabs" }, { name: "ForwardingAddress", params: { isFirstVisit: true } }],
};

export function HouseholdNavigator({ isNewHousehold }: { isNewHousehold: boolean }) {
  return (
    <ThemedNavigationContainer initialState={isNewHousehold ? newHouseholdState : undefined}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />

        {/* Plan */}
        <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
        <Stack.Screen name="ItemEditor" component={ItemEditorScreen} options={{ animation: "slide_from_bottom" }} />
        <Stack.Screen name="ReviewQueue" component={ReviewQueueScreen} />
        <Stack.Screen name="Payments" component={PaymentsScreen} />

        <Stack.Screen name="SourceViewer" component={SourceViewerScreen} />
        <Stack.Screen name="SourcePhoto" component={SourcePhotoScreen} options={{ presentation: "fullScreenModal" }} />
        <Stack.Screen name="SnapLetter" component={SnapLetterScreen} />
        <Stack.Screen name="PasteText" component={PasteTextScreen} />
        <Stack.Screen name="SharedDocuments" component={SharedDocumentsScreen} />

        {/* Household */}
        <Stack.Screen name="ForwardingAddress" component={ForwardingAddressScreen} />
        <Stack.Screen name="Member" component={MemberScreen} />
        <Stack.Screen name="Invite" component={InviteScreen} />
        <Stack.Screen name="InviteDetail" component={InviteDetailScreen} />
        <Stack.Screen name="ChildEditor" component={ChildEditorScreen} />
        <Stack.Screen name="SchoolEditor" component={SchoolEditorScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="SendingAddresses" component={SendingAddressesScreen} />
        <Stack.Screen name="Join" component={SwitchHouseholdScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} options={{ animation: "slide_from_bottom" }} />
      </Stack.Navigator>
      <HouseholdEffects />
    </ThemedNavigationContainer>
  );
}
