import type { Plan } from "@wrenhouse/domain";
import type { Database } from "./database";

export interface Purchase {
  transactionId: string;
  familyId: string;
  proof: string;
  paidUntilMs: number;
}

const SELECT_PURCHASES = `SELECT transaction_id AS transactionId, family_id AS familyId, proof,
  paid_until_ms AS paidUntilMs FROM purchases`;

export function findPurchase(database: Database, transactionId: string): Purchase | undefined {
  return database.prepare<Purchase>(`${SELECT_PURCHASES} WHERE transaction_id = ?`).get(transactionId);
}

export function listPurchasesDueForRenewal(database: Database, nowMs: number): Purchase[] {
  return database.prepare<Purchase>(`${SELECT_PURCHASES} WHERE is_active AND paid_until_ms <= ?`).all(nowMs);
}

export function hasActivePurchase(database: Database, familyId: string): boolean {
  return (
    database.prepare("SELECT 1 FROM purchases WHERE family_id = ? AND is_active").get(familyId) !== undefined
  );
}

export function saveActivePurchase(database: Database, purchase: Purchase): void {
  const sql = `INSERT OR REPLACE INTO purchases (transaction_id, family_id, proof, paid_until_ms, is_active)
    VALUES (@transactionId, @familyId, @proof, @paidUntilMs, 1)`;
  database.prepare(sql).run(purchase);
}

export function deactivatePurchase(database: Database, transactionId: string): void {
  database.prepare("UPDATE purchases SET is_active = 0 WHERE transaction_id = ?").run(transactionId);
}

/** The base plan is the one that a family has while no purchase is active. */
export function findBasePlan(database: Database, familyId: string): Plan | undefined {
  return database.prepare<Plan>("SELECT plan FROM base_plans WHERE family_id = ?").pluck().get(familyId);
}

export function saveBasePlan(database: Database, familyId: string, plan: Plan): void {
  database.prepare("INSERT OR REPLACE INTO base_plans (family_id, plan) VALUES (?, ?)").run(familyId, plan);
}
