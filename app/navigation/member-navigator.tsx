import { createStackNavigator } from "@react-navigation/stack";

import type { MemberRoutes } from "@/app/navigation/routes";
import { useStackOptions } from "@/app/navigation/stack-options";
import { TabNavigator } from "@/app/navigation/tab-navigator";
import { AccountSettingsScreen } from "@/app/settings/account-settings-screen";
import { PasskeysScreen } from "@/app/settings/passkeys-screen";
import { ReportListScreen } from "@/app/reports/report-list-screen";

const Stack = createStackNavigator<MemberRoutes>();

export function MemberNavigator() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Tabs" component={TabNavigator} />

      {/* Reports */}
      <Stack.Screen name="ReportList" component={ReportListScreen} />

      {/* Planning */}

      {/* Team */}

      {/* Exports and imports */}

      {/* Settings */}
      <Stack.Screen name="AccountSettings" component={AccountSettingsScreen} />
      <Stack.Screen name="Passkeys" component={PasskeysScreen} />
    </Stack.Navigator>
  );
}
