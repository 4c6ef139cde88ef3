import type { components } from "@/generated/api";
import type { RULES } from "@/generated/rules";

/** The server's request and response schemas, by name. */
export type Schemas = components["schemas"];

export type Permission = keyof typeof RULES.permissions;
export type Role = (typeof RULES.roles)[number];
export type Category = (typeof RULES.categories)[number];
export type Priority = (typeof RULES.priorities)[number];
export type ReportStatus = (typeof RULES.statuses)[number];

export type Coordinates = { lat: number; lng: number };
/** A calendar date without a time zone, as `YYYY-MM-DD`. */
export type IsoDate = string;
/** A UTC instant in ISO 8601 format. */
export type IsoInstant = string;
