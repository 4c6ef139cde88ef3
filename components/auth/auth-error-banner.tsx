import { minutesInHour, secondsInMinute } from "date-fns/constants";

import { hasErrorCode } from "@/api/api-error";
import { Banner } from "@/components/ui/banner";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useTranslation } from "@/hooks/use-translation";

/** An `ErrorBanner` that also states the attempts left, or the time until a limit ends. */
export function AuthErrorBanner({ error }: { error: unknown }) {
  const t = useTranslation();
  const getErrorMessage = useErrorMessage();

  function getMessage(): string {
    if (hasErrorCode(error, "code_incorrect")) {
      const count = Number(error.details.remainingAttempts);
      return count > 0 ? t("auth.code.incorrect", { count }) : t("auth.code.noAttemptsLeft");
    }
    if (hasErrorCode(error, "rate_limited")) {
      const minutes = Math.ceil(Number(error.details.retryAfterSeconds) / secondsInMinute);
      return minutes > minutesInHour
        ? t("auth.retryInHours", { hours: Math.ceil(minutes / minutesInHour) })
        : t("auth.retryInMinutes", { count: minutes });
    }
    return getErrorMessage(error);
  }

  if (!error) return null;
  return <Banner icon="alert-circle-outline" tint="red" message={getMessage()} />;
}
