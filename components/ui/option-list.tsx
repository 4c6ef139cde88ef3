import { type ReactNode, useState } from "react";

import { Icon, type IconName } from "@/components/ui/icon";
import { ListGroup, ListRow } from "@/components/ui/list-group";
import { SearchField } from "@/components/ui/search-field";
import { Text } from "@/components/ui/text";
import type { TintName } from "@/constants/colors";
import { matchesSearch } from "@/domain/search-text";
import { useTranslation } from "@/hooks/use-translation";

const MIN_SEARCHABLE_COUNT = 12;
const MAX_SHOWN_COUNT = 80;

export type Option<Value> = {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  tint?: TintName;
  /** Replaces the icon, for example with an avatar. */
  leading?: ReactNode;
};

type OptionListProps<Value> = {
  options: Option<Value>[];
  role: "radio" | "checkbox";
  selectedValues: Value[];
  onPress: (value: Value) => void;
};

const INDICATORS = {
  radio: { on: "checkmark-circle", off: "ellipse-outline" },
  checkbox: { on: "checkbox", off: "square-outline" },
} as const;

/** Selectable rows; a long list gets a search field. */
export function OptionList<Value>({
  options,
  role,
  selectedValues,
  onPress,
}: OptionListProps<Value>) {
  const t = useTranslation();
  const [search, setSearch] = useState("");
  const matches = options.filter(({ label, description = "" }) =>
    matchesSearch(`${label} ${description}`, search),
  );
  return (
    <>
      {options.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField placeholder={t("common.search")} value={search} onChange={setSearch} />
      )}
      {matches.length === 0 && <Text tone="textSecondary">{t("common.noOptions")}</Text>}
      <ListGroup>
        {matches.slice(0, MAX_SHOWN_COUNT).map(({ value, label, ...rowProps }) => {
          const isChecked = selectedValues.includes(value);
          return (
            <ListRow
              key={String(value)}
              {...rowProps}
              title={label}
              role={role}
              isChecked={isChecked}
              onPress={() => onPress(value)}
              trailing={
                <Icon
                  name={INDICATORS[role][isChecked ? "on" : "off"]}
                  size={24}
                  tone={isChecked ? "primary" : "textSecondary"}
                />
              }
            />
          );
        })}
      </ListGroup>
      {matches.length > MAX_SHOWN_COUNT && (
        <Text variant="detail" tone="textSecondary">
          {t("common.searchForMore")}
        </Text>
      )}
    </>
  );
}
