import { useState } from "react";

import { ListGroup, ListRow } from "@/components/ui/list-group";
import type { Option } from "@/components/ui/option-list";
import { OptionSheet } from "@/components/ui/option-sheet";
import { usePreferences } from "@/hooks/use-preferences";
import { useTranslation } from "@/hooks/use-translation";
import type { LanguagePreference, ThemePreference } from "@/store/preferences.store";

export function DisplayGroup() {
  const t = useTranslation();
  const [{ theme, language }, updatePreferences] = usePreferences();
  const [openSheet, setOpenSheet] = useState<"theme" | "language" | null>(null);

  const themeOptions: Option<ThemePreference>[] = [
    { value: "system", label: t("settings.display.system"), icon: "phone-portrait-outline" },
    { value: "light", label: t("settings.display.light"), icon: "sunny-outline" },
    { value: "dark", label: t("settings.display.dark"), icon: "moon-outline" },
  ];
  // Each language has its own name, so that someone who cannot read the current one finds theirs.
  const languageOptions: Option<LanguagePreference>[] = [
    { value: "system", label: t("settings.display.system") },
    { value: "en", label: "English" },
    { value: "nl", label: "Nederlands" },
  ];

  return (
    <>
      <ListGroup title={t("settings.display.group")}>
        <ListRow
          icon="contrast-outline"
          tint="violet"
          title={t("settings.display.theme")}
          value={themeOptions.find(({ value }) => value === theme)?.label}
          onPress={() => setOpenSheet("theme")}
        />
        <ListRow
          icon="language-outline"
          tint="violet"
          title={t("settings.display.language")}
          value={languageOptions.find(({ value }) => value === language)?.label}
          onPress={() => setOpenSheet("language")}
        />
      </ListGroup>
      {openSheet === "theme" && (
        <OptionSheet
          title={t("settings.display.theme")}
          options={themeOptions}
          value={theme}
          onSelect={(value) => updatePreferences({ theme: value })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === "language" && (
        <OptionSheet
          title={t("settings.display.language")}
          description={t("settings.display.languageHint")}
          options={languageOptions}
          value={language}
          onSelect={(value) => updatePreferences({ language: value })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
