import { auth } from "@/locales/en/auth";
import { bulk } from "@/locales/en/bulk";
import { common } from "@/locales/en/common";
import { dashboard } from "@/locales/en/dashboard";
import { detail } from "@/locales/en/detail";
import { editor } from "@/locales/en/editor";
import { errors } from "@/locales/en/errors";
import { exportText } from "@/locales/en/exports";
import { imports } from "@/locales/en/imports";
import { inbox } from "@/locales/en/inbox";
import { map } from "@/locales/en/map";
import { organisation } from "@/locales/en/organisation";
import { plan } from "@/locales/en/plan";
import { projects } from "@/locales/en/projects";
import { reports } from "@/locales/en/reports";
import { settings } from "@/locales/en/settings";
import { sync } from "@/locales/en/sync";
import { team } from "@/locales/en/team";

export const en = {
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
