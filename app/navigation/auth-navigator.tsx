import { createStackNavigator } from "@react-navigation/stack";
import { QueryClientProvider } from "@tanstack/react-query";
import { useState } from "react";

import { CodeEntryScreen } from "@/app/auth/code-entry-screen";
import { CreateOrganisationScreen } from "@/app/auth/create-organisation-screen";
import { SignInScreen } from "@/app/auth/sign-in-screen";
import { WelcomeScreen } from "@/app/auth/welcome-screen";
import type { AuthRoutes } from "@/app/navigation/routes";
import { ThemedNavigationContainer } from "@/app/navigation/themed-navigation-container";
import { useStackOptions } from "@/app/navigation/use-stack-options";
import { useSession } from "@/hooks/use-session";
import { createQueryClient } from "@/store/query-cache";

const Stack = createStackNavigator<AuthRoutes>();

/** The screens before sign-in, and those of an account without an active membership. */
export function AuthNavigator() {
  const [queryClient] = useState(createQueryClient);
  const me = useSession((state) => state.signIn?.me);
  const hasWelcome = Boolean(me?.invitations.length || me?.disabledOrganisationName);

  return (
    <QueryClientProvider client={queryClient}>
      <ThemedNavigationContainer>
        <Stack.Navigator screenOptions={useStackOptions()}>
          {me ? (
            <>
              {hasWelcome && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
              <Stack.Screen
                name="CreateOrganisation"
                component={CreateOrganisationScreen}
                // A new key closes the form when an invitation arrives, so that it is offered first.
                navigationKey={String(hasWelcome)}
              />
            </>
          ) : (
            <>
              <Stack.Screen name="SignIn" component={SignInScreen} />
              <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
            </>
          )}
        </Stack.Navigator>
      </ThemedNavigationContainer>
    </QueryClientProvider>
  );
}
