import { draftTable } from "@/database/key-values";
import { useMemberSession } from "@/hooks/use-member-session";

export type DraftStorage<Draft> = {
  load: () => Promise<Draft | null>;
  /** Stores `draft` as JSON. The files of any `LocalPhoto` in it are kept with it. */
  save: (draft: Draft) => Promise<void>;
  remove: () => Promise<void>;
};

/** Unsaved input that survives a killed app and a sign-out. Calls take effect in their order. */
export function useDraft<Draft>(key: string): DraftStorage<Draft> {
  const { database } = useMemberSession();
  return {
    load: async () =>
      (await database.read((connection) => draftTable.get(connection, key))) as Draft | null,
    save: (draft) => database.write((connection) => draftTable.set(connection, key, draft)),
    remove: () => database.write((connection) => draftTable.delete(connection, key)),
  };
}
