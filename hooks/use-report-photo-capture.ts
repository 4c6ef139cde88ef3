import { useEffect, useEffectEvent, useRef } from "react";

import type { PhotoSource } from "@/device/photos";
import type { Report } from "@/domain/report";
import type { PhotoStage } from "@/domain/report-input";
import { RULES } from "@/generated/rules";
import { useDraft } from "@/hooks/use-draft";
import { type PhotoCapture, usePhotoCapture } from "@/hooks/use-photo-capture";
import { useReportActions } from "@/hooks/use-report-actions";
import { useToast } from "@/hooks/use-toast";

export type ReportPhotoCapture = PhotoCapture & {
  /** Returns the number of added photos. Never rejects: a failure shows a toast. */
  addPhotos: (source: PhotoSource, stage: PhotoStage) => Promise<number>;
};

/** Adds picked photos to an existing report, each queued as soon as it is stored. */
export function useReportPhotoCapture({ clientId, photos }: Report): ReportPhotoCapture {
  const { editReport } = useReportActions();
  const { showError } = useToast();
  // Exists while the picker is open, so it marks the report that a killed app was adding to.
  const openPick = useDraft<PhotoStage>(`photo-pick:${clientId}`);
  const pickRef = useRef<{ stage: PhotoStage; addedCount: number }>({
    stage: "before",
    addedCount: 0,
  });
  const capture = usePhotoCapture(async (photo) => {
    await editReport(clientId, { addedPhotos: [{ ...photo, stage: pickRef.current.stage }] });
    pickRef.current.addedCount += 1;
  });
  const remainingCount = RULES.limits.photosPerReport - photos.length;

  const recoverInterruptedPick = useEffectEvent(async () => {
    const stage = await openPick.load();
    if (!stage) return;
    pickRef.current = { stage, addedCount: 0 };
    await capture.recoverPhotos(remainingCount);
    await openPick.remove().catch(showError);
  });
  useEffect(() => void recoverInterruptedPick(), []);

  async function addPhotos(source: PhotoSource, stage: PhotoStage): Promise<number> {
    pickRef.current = { stage, addedCount: 0 };
    await openPick.save(stage).catch(showError);
    await capture.capturePhotos(source, remainingCount);
    await openPick.remove().catch(showError);
    return pickRef.current.addedCount;
  }

  return { ...capture, addPhotos };
}
