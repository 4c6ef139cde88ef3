import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";

import { InvitationScreen } from "@/app/invitation/invitation-screen";
import { ThemedNavigationContainer } from "@/app/navigation/themed-navigation-container";
import { parseInvitationToken } from "@/domain/invitation-link";
import { useDevice } from "@/hooks/use-device";
import { createQueryClient } from "@/store/query-cache";

/** Shows an opened invitation link instead of `children`, whoever is signed in. */
export function InvitationGate({ children }: { children: ReactNode }) {
  const { system } = useDevice();
  const [queryClient] = useState(createQueryClient);
  const [token, setToken] = useState<string | null>(null);

  useEffect(
    () => system.onLink((url) => setToken((current) => parseInvitationToken(url) ?? current)),
    [system],
  );

  if (token === null) return children;
  return (
    <QueryClientProvider client={queryClient}>
      <ThemedNavigationContainer>
        <InvitationScreen key={token} token={token} onClose={() => setToken(null)} />
      </ThemedNavigationContainer>
    </QueryClientProvider>
  );
}
