import { StackActions, useNavigation } from "@react-navigation/native";

import { usePush } from "@/hooks/use-push";

/** An opened push leads to its report, or to the inbox when it is about several reports. */
export function usePushNavigation(): void {
  const navigation = useNavigation();

  usePush(({ reportId }) => {
    if (reportId === null) {
      navigation.navigate("Inbox");
      return;
    }
    // `navigate` would reuse an open detail screen, with the comment typed for another report.
    navigation.dispatch(StackActions.push("ReportDetail", { reportId }));
  });
}
