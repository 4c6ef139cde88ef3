import { MemberProvider } from "@/app/member-provider";
import { AuthNavigator } from "@/app/navigation/auth-navigator";
import { MemberNavigator } from "@/app/navigation/member-navigator";
import { ThemedNavigationContainer } from "@/app/navigation/themed-navigation-container";
import { SyncProvider } from "@/components/sync/sync-provider";
import { useLanguageSync } from "@/hooks/use-account";
import { useSession } from "@/hooks/use-session";

export function RootNavigator() {
  const me = useSession((state) => state.signIn?.me);
  const memberSession = useSession((state) => state.signIn?.memberSession);
  useLanguageSync();

  if (!memberSession || !me?.user || !me.organisation) return <AuthNavigator />;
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
