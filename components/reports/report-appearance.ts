import type { IconName } from "@/components/ui/icon";
import type { TintName } from "@/constants/colors";
import type { Category, Priority, ReportStatus } from "@/domain/types";

export const STATUS_TINTS: Record<ReportStatus, TintName> = {
  new: "blue",
  inspected: "cyan",
  planned: "violet",
  in_progress: "amber",
  completed: "emerald",
  closed: "slate",
  rejected: "red",
};

export const STATUS_ICONS: Record<ReportStatus, IconName> = {
  new: "add",
  inspected: "eye-outline",
  planned: "calendar-outline",
  in_progress: "construct-outline",
  completed: "checkmark",
  closed: "lock-closed-outline",
  rejected: "close",
};

export const PRIORITY_ICONS: Record<Priority, IconName> = {
  low: "arrow-down",
  normal: "reorder-two",
  high: "arrow-up",
  urgent: "flash",
};

export const PRIORITY_TINTS: Record<Priority, TintName> = {
  low: "slate",
  normal: "blue",
  high: "amber",
  urgent: "red",
};

export const CATEGORY_ICONS: Record<Category, IconName> = {
  road_maintenance: "car-outline",
  water_management: "water-outline",
  sewerage: "funnel-outline",
  bridges_viaducts: "git-commit-outline",
  landscaping: "leaf-outline",
  lighting: "bulb-outline",
  pavements: "walk-outline",
  civil_structures: "business-outline",
};
