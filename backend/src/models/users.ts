import type { Database } from "./database";

export interface User {
  id: string;
  email: string;
}

export function findUserByEmail(database: Database, email: string): User | undefined {
  return database.prepare<User>("SELECT id, email FROM users WHERE email = ?").get(email);
}

export function insertUser(database: Database, user: User): void {
  database.prepare("INSERT INTO users (id, email) VALUES (@id, @email)").run(user);
}
