import { auth } from "@/locales/nl/auth";
import { bulk } from "@/locales/nl/bulk";
import { common } from "@/locales/nl/common";
import { dashboard } from "@/locales/nl/dashboard";
import { detail } from "@/locales/nl/detail";
import { editor } from "@/locales/nl/editor";
import { errors } from "@/locales/nl/errors";
import { exportText } from "@/locales/nl/exports";
import { imports } from "@/locales/nl/imports";
import { inbox } from "@/locales/nl/inbox";
import { map } from "@/locales/nl/map";
import { organisation } from "@/locales/nl/organisation";
import { plan } from "@/locales/nl/plan";
import { projects } from "@/locales/nl/projects";
import { reports } from "@/locales/nl/reports";
import { settings } from "@/locales/nl/settings";
import { sync } from "@/locales/nl/sync";
import { team } from "@/locales/nl/team";

export const nl = {
  auth,
  bulk,
  common,
  dashboard,
  detail,
  editor,
  errors,
  exports: exportText,
  imports,
  inbox,
  map,
  organisation,
  plan,
  projects,
  reports,
  settings,
  sync,
  team,
};
