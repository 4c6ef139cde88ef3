import { hasErrorCode } from "@/api/api-error";
import { InvitationForm } from "@/app/invitation/invitation-form";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/error-state";
import { StackHeader } from "@/components/ui/header";
import { ScrollScreen } from "@/components/ui/screen";
import { Skeleton } from "@/components/ui/skeleton";
import { useAndroidBack } from "@/hooks/use-android-back";
import { useInvitationPreview } from "@/hooks/use-invitation-link";
import { useTranslation } from "@/hooks/use-translation";

const REFUSALS = [
  { code: "invitation_not_found", icon: "unlink-outline" },
  { code: "invitation_expired", icon: "time-outline" },
  { code: "invitation_used", icon: "checkmark-done" },
  { code: "already_member", icon: "business-outline" },
] as const;

export function InvitationScreen({ token, onClose }: { token: string; onClose: () => void }) {
  const t = useTranslation();
  const { data: preview, error, refetch } = useInvitationPreview(token);
  // This screen is outside every navigator, where the back button would close the app.
  useAndroidBack(onClose);
  const refusal = REFUSALS.find(({ code }) => hasErrorCode(error, code));
  const header = <StackHeader title={t("team.join.title")} isModal onBack={onClose} />;

  if (preview) {
    return <InvitationForm header={header} token={token} preview={preview} onAccepted={onClose} />;
  }
  return (
    <ScrollScreen header={header}>
      {!error && <Skeleton rowCount={2} />}
      {error && !refusal && <ErrorState error={error} onRetry={() => void refetch()} />}
      {refusal && (
        <EmptyState
          icon={refusal.icon}
          tint="amber"
          title={t(`team.join.refusal.${refusal.code}.title`)}
          description={t(`team.join.refusal.${refusal.code}.description`)}
          action={{ label: t("team.join.continue"), onPress: onClose }}
        />
      )}
    </ScrollScreen>
  );
}
