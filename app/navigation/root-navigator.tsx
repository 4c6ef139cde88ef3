import { MemberProvider } from "@/app/member-provider";
import { MemberNavigator } from "@/app/navigation/member-navigator";
import { ThemedNavigationContainer } from "@/app/navigation/themed-navigation-container";
import { SyncProvider } from "@/components/sync/sync-provider";
import { useSession } from "@/hooks/use-session";

export function RootNavigator() {
  const me = useSession((state) => state.signIn?.me);
  const memberSession = useSession((state) => state.signIn?.memberSession);

  if (!memberSession || !me?.user || !me.organisation) return null;
  return (
    <MemberProvider
      key={me.user.id}
      memberSession={memberSession}
      user={me.user}
      organisation={me.organisation}
    >
      <ThemedNavigationContainer>
        <SyncProvider>
          <MemberNavigator />
        </SyncProvider>
      </ThemedNavigationContainer>
    </MemberProvider>
  );
}
