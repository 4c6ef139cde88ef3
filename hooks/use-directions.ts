import type { Coordinates } from "@/domain/types";
import { useDevice } from "@/hooks/use-device";
import { useToast } from "@/hooks/use-toast";

/** Returns a function that hands a report to the phone's maps app. A failure shows a toast. */
export function useDirections(): (report: Coordinates & { title: string }) => void {
  const { system } = useDevice();
  const { showError } = useToast();
  return (report) => void system.openDirections(report, report.title).catch(showError);
}
