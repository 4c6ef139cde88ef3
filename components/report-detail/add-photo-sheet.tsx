import { PhotoPermissionSheet } from "@/components/photos/photo-permission-sheet";
import { ListGroup, ListRow } from "@/components/ui/list-group";
import { Sheet } from "@/components/ui/sheet";
import { Skeleton } from "@/components/ui/skeleton";
import type { PhotoSource } from "@/device/photos";
import type { Report } from "@/domain/report";
import { canAddPhoto } from "@/domain/report-access";
import { RULES } from "@/generated/rules";
import { useCurrentMember } from "@/hooks/use-current-member";
import type { ReportPhotoCapture } from "@/hooks/use-report-photo-capture";
import { useTranslation } from "@/hooks/use-translation";

type AddPhotoSheetProps = {
  report: Report;
  capture: ReportPhotoCapture;
  onAdded: (count: number) => void;
  onClose: () => void;
};

/** Stays open under the picker: iOS cannot present the picker while a modal is being dismissed. */
export function AddPhotoSheet({ report, capture, onAdded, onClose }: AddPhotoSheetProps) {
  const t = useTranslation();
  const canAdd = canAddPhoto(useCurrentMember().user, report);
  const counts = { total: report.photos.length, max: RULES.limits.photosPerReport };

  async function addPhotos(source: PhotoSource): Promise<void> {
    const addedCount = await capture.addPhotos(source, report.completedAt ? "after" : "before");
    if (addedCount > 0) onAdded(addedCount);
  }

  return (
    <Sheet
      title={t("detail.photos.add")}
      description={t(canAdd ? "detail.photos.count" : "detail.photos.full", counts)}
      onClose={onClose}
    >
      {capture.isCapturing && <Skeleton rowCount={1} />}
      {canAdd && !capture.isCapturing && (
        <ListGroup>
          <ListRow
            icon="camera-outline"
            title={t("editor.photos.take")}
            onPress={() => addPhotos("camera")}
          />
          <ListRow
            icon="images-outline"
            title={t("editor.photos.choose")}
            onPress={() => addPhotos("gallery")}
          />
        </ListGroup>
      )}
      <PhotoPermissionSheet capture={capture} />
    </Sheet>
  );
}
