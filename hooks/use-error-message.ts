import { ApiError } from "@/api/api-error";
import { useTranslation } from "@/hooks/use-translation";
import { errors } from "@/locales/en/errors";

function isTranslatedCode(code: string): code is keyof typeof errors {
  return code in errors;
}

/** Returns a function that words an error, or an error code, for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const t = useTranslation();
  return (error) => {
    const code = error instanceof ApiError ? error.code : String(error);
    return t(`errors.${isTranslatedCode(code) ? code : "unknown"}`);
  };
}
