import { useNavigation } from "@react-navigation/native";

import { IconButton } from "@/components/ui/icon-button";
import { useUnreadCount } from "@/hooks/use-inbox";
import { useTranslation } from "@/hooks/use-translation";

export function InboxButton() {
  const t = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? t("inbox.buttonWithUnread", { count }) : t("inbox.title")}
      badgeCount={count}
      onPress={() => navigation.navigate("Inbox")}
    />
  );
}
