import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { DashboardScreen } from "@/app/dashboard/dashboard-screen";
import { MapScreen } from "@/app/map/map-screen";
import { MoreScreen } from "@/app/more/more-screen";
import type { TabRoutes } from "@/app/navigation/routes";
import { usePushNavigation } from "@/app/navigation/use-push-navigation";
import { useResumeEditor } from "@/app/navigation/use-resume-editor";
import { ProjectsScreen } from "@/app/projects/projects-screen";
import { ReportsScreen } from "@/app/reports/reports-screen";
import { Icon } from "@/components/ui/icon";
import { TEXT_STYLES } from "@/constants/typography";
import { usePermission } from "@/hooks/use-current-member";
import { useTheme } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";

const Tab = createBottomTabNavigator<TabRoutes>();
const TAB_BAR_HEIGHT = 60;
// Wider than the padded tab, so that "Dashboard" fits one of five tabs at 320 dp.
const TAB_LABEL_STYLE = {
  ...TEXT_STYLES.caption,
  letterSpacing: -0.3,
  maxWidth: 96,
  marginHorizontal: -10,
};
const TAB_APPEARANCE = {
  Dashboard: { icon: "grid", label: "common.tab.dashboard" },
  Reports: { icon: "document-text", label: "common.tab.reports" },
  Map: { icon: "map", label: "common.tab.map" },
  Projects: { icon: "briefcase", label: "common.tab.projects" },
  More: { icon: "ellipsis-horizontal-circle", label: "common.tab.more" },
} as const;

/** Each role lands on the first tab that it may see. */
export function TabNavigator() {
  const t = useTranslation();
  const { colors } = useTheme();
  useResumeEditor();
  const insets = useSafeAreaInsets();
  usePushNavigation();
  const canViewDashboard = usePermission("view_dashboard");
  const canViewReports = usePermission("view_reports_tab");
  const canViewProjects = usePermission("view_projects_tab");

  function getTabOptions(name: keyof TabRoutes): BottomTabNavigationOptions {
    const { icon, label } = TAB_APPEARANCE[name];
    return {
      headerShown: false,
      title: t(label),
      tabBarAccessibilityLabel: t(label),
      tabBarIcon: ({ focused, color }) => (
        <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
      ),
      tabBarInactiveTintColor: colors.textSecondary,
      tabBarLabelPosition: "below-icon",
      tabBarLabelStyle: TAB_LABEL_STYLE,
      tabBarAllowFontScaling: false,
      tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2, paddingHorizontal: 4 },
    };
  }

  return (
    <Tab.Navigator screenOptions={({ route }) => getTabOptions(route.name)}>
      {canViewDashboard && <Tab.Screen name="Dashboard" component={DashboardScreen} />}

      {canViewReports && <Tab.Screen name="Reports" component={ReportsScreen} />}

      <Tab.Screen name="Map" component={MapScreen} />

      {canViewProjects && <Tab.Screen name="Projects" component={ProjectsScreen} />}

      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
