import { createStackNavigator } from "@react-navigation/stack";

import type { MemberRoutes } from "@/app/navigation/routes";
import { useStackOptions } from "@/app/navigation/stack-options";
import { TabNavigator } from "@/app/navigation/tab-navigator";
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
    </Stack.Navigator>
  );
}
