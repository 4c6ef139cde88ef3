import { createApiClient } from "@/api/client";
import { createInvitation } from "@/api/invitations";
import { createProject, setProjectMembers } from "@/api/projects";
import { postComment, postPhoto, postReport, postStatusChange } from "@/api/reports";
import type { InMemoryServer } from "@/dev/in-memory-server/server";
import { addMember } from "@/dev/in-memory-server/state";
import { buildFields } from "@/dev/testing/report-builders";

/** Adds a colleague, an invitee, a project, and Amira's report with a photo and a comment. */
export async function addSampleRecords(server: InMemoryServer): Promise<void> {
  const { state } = server;
  addMember(state, { id: "joris", displayName: "Joris Bakker", shareLocation: true });
  const tokens = server.issueTokens("joris");
  const api = createApiClient({ apiUrl: "https://berm.example", tokens });
  const today = new Date().toISOString().slice(0, "YYYY-MM-DD".length);

  await api.patch("/organisation", { locationSharing: true });
  await api.post("/positions", { lat: 52.079, lng: 5.151 });
  await createInvitation(api, { email: "sanne@example.com", role: "planner" });
  const project = await createProject(api, {
    code: "N229",
    name: "Ring road",
    category: "lighting",
  });
  await setProjectMembers(api, project.id, ["joris"]);

  const fields = buildFields({ projectId: project.id, assigneeId: "amira", dueDate: today });
  const { id } = await postReport(api, { ...fields, clientId: "report" });
  await postStatusChange(api, id, { clientId: "inspection", from: "new", to: "inspected" });
  await postComment(api, id, { clientId: "comment", body: "Cones placed" });
  const form = new FormData();
  form.append("clientId", "photo");
  await postPhoto(api, id, form);
}
