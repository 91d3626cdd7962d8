import { sql } from "drizzle-orm";
import { pgView, text, uuid } from "drizzle-orm/pg-core";

export const ROLES = ["admin", "security", "vendor_admin", "employee"] as const;

/** Every role that a user holds. `id` is the ID of the facility user, vendor user or employee. */
export const memberships = pgView("memberships", {
  id: uuid("id").notNull(),
  userId: uuid("user_id"),
  role: text("role", { enum: ROLES }).notNull(),
  /** The facility ID for `admin` and `security`, otherwise the vendor ID. */
  organizationId: uuid("organization_id").notNull(),
  locationIds: uuid("location_ids").array().notNull(),
}).as(sql`
  select id, user_id, role::text, facility_id as organization_id, location_ids from facility_users
  union all
  select id, user_id, 'vendor_admin'::text, vendor_id, '{}'::uuid[] from vendor_users
  union all
  select id, user_id, 'employee'::text, vendor_id, '{}'::uuid[] from employees
`);

export type Role = (typeof ROLES)[number];
export type MembershipRow = typeof memberships.$inferSelect;
