import { screen } from "@testing-library/react-native";

import { type AppFixture, fillField, pressControl, setUpApp } from "@/dev/testing/app-fixture";

const EMAIL = "sanne@example.com";

let app: AppFixture;

beforeEach(async () => {
  app = await setUpApp();
  await app.launch();
});

async function requestCode(email = EMAIL): Promise<void> {
  await fillField("Work e-mail", email);
  await pressControl("Send code");
}

async function signIn(): Promise<void> {
  await requestCode();
  await fillField("Sign-in code", app.server.state.codesByEmail.get(EMAIL) ?? "");
}

test("a mistyped address gets an error and no code", async () => {
  await requestCode("sanne.example.com");

  expect(screen.getByRole("alert")).toHaveTextContent(/Enter an e-mail address/);
  expect(app.server.state.mail).toEqual([]);
});

test("a wrong code gets an error", async () => {
  await requestCode();

  await fillField("Sign-in code", "000000");

  expect(screen.getByText(/That code is not right/)).toBeOnTheScreen();
});

test("a new address creates an organisation and lands on its empty dashboard", async () => {
  await signIn();

  await fillField("Organisation name", "Dijk Infra");
  await fillField("Your name", "Sanne Visser");
  await pressControl("Create organisation");

  expect(screen.getByRole("heading", { name: "Dashboard" })).toBeOnTheScreen();
  expect(screen.getByText("No reports yet")).toBeOnTheScreen();
  expect(app.server.state.organisation).toMatchObject({ name: "Dijk Infra", country: "NL" });
});

test("an organisation without a name is not created", async () => {
  await signIn();

  await fillField("Your name", "Sanne Visser");
  await pressControl("Create organisation");

  expect(screen.getByRole("alert")).toHaveTextContent("Enter a name.");
  expect(app.server.state.members).toEqual([]);
});
