import { useRef } from "react";
import type { FieldErrors } from "react-hook-form";
import type { View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import type { ReportFormValues } from "@/domain/report-form";

/** The fields that can be invalid, from top to bottom. */
const SECTION_ORDER = [
  "addedPhotos",
  "title",
  "category",
  "location",
  "description",
  "dueDate",
] as const;

type SectionName = (typeof SECTION_ORDER)[number];

/** Give `contentRef` to the view around all sections, and spread `registerSection` on each. */
export function useErrorScroll() {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const sectionsRef = useRef(new Map<SectionName, View | null>());

  function registerSection(name: SectionName) {
    return {
      collapsable: false,
      ref: (view: View | null) => void sectionsRef.current.set(name, view),
    };
  }

  function scrollToFirstError(errors: FieldErrors<ReportFormValues>): void {
    const name = SECTION_ORDER.find((sectionName) => errors[sectionName]);
    if (!name || !contentRef.current) return;
    sectionsRef.current
      .get(name)
      ?.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
  }

  return { scrollRef, contentRef, registerSection, scrollToFirstError };
}
