import type { TestDatabase } from "./database";
import type { TestUser } from "./dev-api";

export async function countPushTokens(database: TestDatabase, user: TestUser): Promise<number> {
  const { rows } = await database.query("SELECT FROM push_tokens WHERE user_id = $1", [user.id]);
  return rows.length;
}
