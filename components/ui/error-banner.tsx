import { Banner } from "@/components/ui/banner";
import { useErrorMessage } from "@/hooks/use-error-message";

/** The reason that a form could not be saved; nothing when `error` is null. */
export function ErrorBanner({ error }: { error: unknown }) {
  const getErrorMessage = useErrorMessage();
  if (!error) return null;
  return <Banner icon="alert-circle-outline" tint="red" message={getErrorMessage(error)} />;
}
