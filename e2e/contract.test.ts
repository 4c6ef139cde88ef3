import { testAccounts } from "@/e2e/contract/accounts";
import { testOverview } from "@/e2e/contract/overview";
import { testReports } from "@/e2e/contract/reports";
import { testTeam } from "@/e2e/contract/team";
import { type Backend, BACKEND_START_TIMEOUT_MS, reuseOrStartBackend } from "@/e2e/support/backend";
import { startInMemoryBackend } from "@/e2e/support/in-memory-backend";

jest.setTimeout(BACKEND_START_TIMEOUT_MS);

describe.each([
  { name: "real", start: reuseOrStartBackend, before: beforeAll, after: afterAll },
  // It holds one organisation, so each test needs its own.
  { name: "in-memory", start: startInMemoryBackend, before: beforeEach, after: afterEach },
])("the $name server", ({ start, before, after }) => {
  let backend: Backend;
  before(async () => void (backend = await start()));
  after(() => backend.stop());
  const getApiUrl = () => backend.apiUrl;

  describe("accounts", () => testAccounts(getApiUrl));
  describe("team", () => testTeam(getApiUrl));
  describe("reports", () => testReports(getApiUrl));
  describe("overview", () => testOverview(getApiUrl));
});
