import type { ImageSource } from "expo-image";
import { useState } from "react";

import { getPhotoUrl, type PhotoSize } from "@/api/reports";
import type { PhotoLocation } from "@/domain/report";
import { useAccessToken } from "@/hooks/use-access-token";
import { useDevice } from "@/hooks/use-device";
import { useMemberSession } from "@/hooks/use-member-session";
import { useOutboxState } from "@/hooks/use-sync-status";

export type PhotoImageProps = {
  /** Null without a photo, and while it cannot be loaded. Show a placeholder then. */
  source: ImageSource | null;
  onError: () => void;
};

/** The props with which expo-image shows a photo, from the phone or from the server. */
export function usePhotoSource(photo: PhotoLocation | null, size: PhotoSize): PhotoImageProps {
  const { files } = useDevice();
  const { api, engine } = useMemberSession();
  const accessToken = useAccessToken();
  const isOnline = useOutboxState((state) => state.isOnline);
  const [failedAttempt, setFailedAttempt] = useState<string | null>(null);

  const { id = null, localPath = null } = photo ?? {};
  // A failed image loads again with a new token or a new connection.
  const attempt = [id, localPath, size, accessToken, isOnline].join();

  let source: ImageSource | null = null;
  if (localPath) {
    source = { uri: files.getUri(localPath) };
  } else if (id) {
    source = {
      uri: getPhotoUrl(api, id, size),
      headers: { Authorization: `Bearer ${accessToken}` },
      cacheKey: `${id}-${size}`,
    };
  }

  return {
    source: attempt === failedAttempt ? null : source,
    onError() {
      setFailedAttempt(attempt);
      if (id && isOnline) void engine.pullChanges();
    },
  };
}
