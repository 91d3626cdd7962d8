CREATE TYPE "public"."document_review_status" AS ENUM('submitted', 'approved', 'rejected', 'expired');--> statement-breakpoint
CREATE TYPE "public"."facility_employee_status" AS ENUM('pending', 'approved', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."facility_vendor_status" AS ENUM('pending', 'approved', 'denied', 'suspended', 'locked');--> statement-breakpoint
CREATE TYPE "public"."document_type" AS ENUM('general_liability', 'workers_compensation', 'auto_liability', 'criminal_record', 'photo_id', 'other');--> statement-breakpoint
CREATE TYPE "public"."owner_type" AS ENUM('vendor', 'employee');--> statement-breakpoint
CREATE TYPE "public"."facility_role" AS ENUM('admin', 'security');--> statement-breakpoint
CREATE TYPE "public"."invitation_role" AS ENUM('admin', 'security', 'vendor_admin', 'employee');--> statement-breakpoint
CREATE TYPE "public"."resource_kind" AS ENUM('dock', 'elevator');--> statement-breakpoint
CREATE TYPE "public"."push_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."report_period" AS ENUM('realtime', 'weekly', 'monthly', 'custom');--> statement-breakpoint
CREATE TYPE "public"."locale" AS ENUM('en', 'es');--> statement-breakpoint
CREATE TYPE "public"."cancel_reason" AS ENUM('employee', 'timeout', 'superseded');--> statement-breakpoint
CREATE TYPE "public"."deny_reason_code" AS ENUM('photo_mismatch', 'not_at_desk', 'not_expected');--> statement-breakpoint
CREATE TYPE "public"."proximity" AS ENUM('inside', 'outside', 'unknown');--> statement-breakpoint
CREATE TYPE "public"."visit_flag" AS ENUM('vendor_suspended', 'vendor_denied', 'vendor_locked', 'employee_rejected', 'employee_withdrawn', 'employee_disabled');--> statement-breakpoint
CREATE TYPE "public"."visit_state" AS ENUM('requested', 'granted', 'denied', 'alarm', 'cancelled', 'checked_out', 'auto_checked_out');--> statement-breakpoint
CREATE TABLE "access_overrides" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"facility_id" uuid NOT NULL,
	"location_id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	"reason" text NOT NULL,
	"created_by_name" text NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "access_overrides_time_order" CHECK ("access_overrides"."end" > "access_overrides"."start")
);
--> statement-breakpoint
CREATE TABLE "document_reviews" (
	"facility_id" uuid NOT NULL,
	"document_id" uuid NOT NULL,
	"status" "document_review_status" DEFAULT 'submitted' NOT NULL,
	"reviewer_id" uuid,
	"reason" text,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "document_reviews_document_id_facility_id_pk" PRIMARY KEY("document_id","facility_id")
);
--> statement-breakpoint
CREATE TABLE "facility_employees" (
	"facility_id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"status" "facility_employee_status" DEFAULT 'pending' NOT NULL,
	"reason" text,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "facility_employees_facility_id_employee_id_pk" PRIMARY KEY("facility_id","employee_id")
);
--> statement-breakpoint
CREATE TABLE "facility_vendors" (
	"facility_id" uuid NOT NULL,
	"vendor_id" uuid NOT NULL,
	"status" "facility_vendor_status" DEFAULT 'pending' NOT NULL,
	"reason" text,
	"lapsed_document_id" uuid,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "facility_vendors_facility_id_vendor_id_pk" PRIMARY KEY("facility_id","vendor_id")
);
--> statement-breakpoint
CREATE TABLE "sent_expiry_warnings" (
	"document_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"threshold_days" integer NOT NULL,
	CONSTRAINT "sent_expiry_warnings_document_id_user_id_pk" PRIMARY KEY("document_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "audit_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "audit_events_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"facility_id" uuid,
	"location_id" uuid,
	"actor_user_id" uuid,
	"actor_name" text,
	"action" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"subject_name" text NOT NULL,
	"details" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"vendor_id" uuid NOT NULL,
	"owner_type" "owner_type" NOT NULL,
	"owner_id" uuid NOT NULL,
	"type" "document_type" NOT NULL,
	"file_path" text NOT NULL,
	"file_name" text NOT NULL,
	"mime_type" text NOT NULL,
	"page_count" integer NOT NULL,
	"issued_on" date,
	"expires_on" date,
	"each_occurrence_amount" bigint,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "documents_date_order" CHECK ("documents"."expires_on" > "documents"."issued_on")
);
--> statement-breakpoint
CREATE TABLE "employees" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"vendor_id" uuid NOT NULL,
	"user_id" uuid,
	"full_name" text NOT NULL,
	"search_name" text GENERATED ALWAYS AS (translate(lower(full_name), ' aeinorlstmcdhubgkpvyfjwzqxàáâãäåāăąạảấầẩẫậắằẳẵặçćčďèéêëēėęěẹẻẽếềểễệğìíîïĩīįỉịľñńňòóôõöōőơọỏốồổỗộớờởỡợřśşšșţťțùúûüũūůűųưụủứừửữựýÿỳỵỷỹźżžÀÁÂÃÄÅĀĂĄẠẢẤẦẨẪẬẮẰẲẴẶÇĆČĎÈÉÊËĒĖĘĚẸẺẼẾỀỂỄỆĞÌÍÎÏĨĪĮỈỊĽÑŃŇÒÓÔÕÖŌŐƠỌỎỐỒỔỖỘỚỜỞỠỢŘŚŞŠȘŢŤȚÙÚÛÜŨŪŮŰŲƯỤỦỨỪỬỮỰÝŸỲỴỶỸŹŻŽđĐłŁøØı‘’', ' aeinorlstmcdhubgkpvyfjwzqxaaaaaaaaaaaaaaaaaaaaacccdeeeeeeeeeeeeeeeegiiiiiiiiilnnnoooooooooooooooooooorsssstttuuuuuuuuuuuuuuuuuyyyyyyzzzaaaaaaaaaaaaaaaaaaaaacccdeeeeeeeeeeeeeeeegiiiiiiiiilnnnoooooooooooooooooooorsssstttuuuuuuuuuuuuuuuuuyyyyyyzzzddllooi''''')) STORED,
	"email" text,
	"portrait_id" uuid,
	"group_id" uuid,
	"disabled_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"vendor_id" uuid NOT NULL,
	"name" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "portraits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"employee_id" uuid NOT NULL,
	"file_path" text NOT NULL,
	"thumbnail_path" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "facilities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"timezone" text NOT NULL,
	"invite_code" text NOT NULL,
	"lockout_on_expiry" boolean DEFAULT false NOT NULL,
	"warn_days" integer DEFAULT 30 NOT NULL,
	"required_vendor_document_types" "document_type"[] DEFAULT '{"general_liability"}' NOT NULL,
	"required_employee_document_types" "document_type"[] DEFAULT '{"photo_id"}' NOT NULL,
	"minimum_liability_amount" bigint,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "facilities_invite_code_unique" UNIQUE("invite_code")
);
--> statement-breakpoint
CREATE TABLE "facility_users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"facility_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" "facility_role" NOT NULL,
	"location_ids" uuid[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"role" "invitation_role" NOT NULL,
	"facility_id" uuid,
	"vendor_id" uuid,
	"employee_id" uuid,
	"location_ids" uuid[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invitations_one_organization" CHECK (num_nonnulls("invitations"."facility_id", "invitations"."vendor_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "locations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"facility_id" uuid NOT NULL,
	"name" text NOT NULL,
	"qr_token" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"radius_m" integer DEFAULT 150 NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "locations_qr_token_unique" UNIQUE("qr_token"),
	CONSTRAINT "locations_radius_range" CHECK ("locations"."radius_m" between 50 and 2000)
);
--> statement-breakpoint
CREATE TABLE "resources" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"location_id" uuid NOT NULL,
	"kind" "resource_kind" NOT NULL,
	"label" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"membership_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"params" jsonb NOT NULL,
	"subject_type" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"platform" "push_platform" NOT NULL,
	"model_name" text,
	"os_version" text
);
--> statement-breakpoint
CREATE TABLE "saved_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"facility_id" uuid NOT NULL,
	"owner_id" uuid,
	"last_owner_location_ids" uuid[] NOT NULL,
	"name" text NOT NULL,
	"period" "report_period" NOT NULL,
	"from_date" date,
	"to_date" date,
	"filters" jsonb NOT NULL,
	"columns" text[] NOT NULL,
	"recipients" text[] NOT NULL,
	"next_run_date" date,
	"last_delivered_at" timestamp (3) with time zone,
	"last_failed_at" timestamp (3) with time zone,
	"failed_recipients" text[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "roll_call_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"roll_call_id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"employee_name" text NOT NULL,
	"portrait_id" uuid,
	"vendor_id" uuid NOT NULL,
	"vendor_name" text NOT NULL,
	"location_id" uuid NOT NULL,
	"location_name" text NOT NULL,
	"is_safe" boolean DEFAULT false NOT NULL,
	"marked_at" timestamp (3) with time zone,
	"marked_by_name" text
);
--> statement-breakpoint
CREATE TABLE "roll_calls" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"facility_id" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"started_by_name" text NOT NULL,
	"ended_at" timestamp (3) with time zone,
	"ended_by_name" text,
	"entry_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "access_windows" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"facility_id" uuid NOT NULL,
	"location_id" uuid NOT NULL,
	"vendor_id" uuid NOT NULL,
	"group_id" uuid,
	"days" integer[] NOT NULL,
	"start_time" time NOT NULL,
	"end_time" time NOT NULL,
	"from_date" date NOT NULL,
	"to_date" date,
	CONSTRAINT "access_windows_date_order" CHECK ("access_windows"."to_date" >= "access_windows"."from_date")
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"resource_id" uuid NOT NULL,
	"employee_id" uuid,
	"group_id" uuid,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "bookings_time_order" CHECK ("bookings"."end" > "bookings"."start"),
	CONSTRAINT "bookings_one_assignee" CHECK (num_nonnulls("bookings"."employee_id", "bookings"."group_id") <= 1)
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"code_hash" text NOT NULL,
	"failed_attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"full_name" text,
	"locale" "locale" DEFAULT 'en' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "vendor_users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"vendor_id" uuid NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "vendors" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"contact_email" text NOT NULL,
	"invite_code" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "vendors_invite_code_unique" UNIQUE("invite_code")
);
--> statement-breakpoint
CREATE TABLE "visits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"facility_id" uuid NOT NULL,
	"location_id" uuid NOT NULL,
	"vendor_id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"is_employee_known" boolean DEFAULT true NOT NULL,
	"group_id" uuid,
	"portrait_id" uuid,
	"state" "visit_state" NOT NULL,
	"failures" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"credentials" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"matched_hours" jsonb,
	"flags" "visit_flag"[] DEFAULT '{}' NOT NULL,
	"is_check_in_by_name" boolean DEFAULT false NOT NULL,
	"proximity" "proximity" DEFAULT 'unknown' NOT NULL,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"last_visit_at" timestamp (3) with time zone,
	"admin_asked_at" timestamp (3) with time zone,
	"escalated_at" timestamp (3) with time zone,
	"decided_at" timestamp (3) with time zone,
	"decided_by" uuid,
	"decided_by_name" text,
	"deny_reason_code" "deny_reason_code",
	"deny_reason" text,
	"cancel_reason" "cancel_reason",
	"successor_id" uuid,
	"check_out_at" timestamp (3) with time zone,
	"is_auto_check_out_enabled" boolean DEFAULT false NOT NULL,
	"outside_fix_count" integer DEFAULT 0 NOT NULL,
	"last_fix_at" timestamp (3) with time zone,
	"occurred_at" timestamp (3) with time zone GENERATED ALWAYS AS (coalesce(case when state in ('granted', 'checked_out', 'auto_checked_out') then decided_at end, requested_at)) STORED NOT NULL
);
--> statement-breakpoint
ALTER TABLE "access_overrides" ADD CONSTRAINT "access_overrides_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_overrides" ADD CONSTRAINT "access_overrides_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_overrides" ADD CONSTRAINT "access_overrides_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_reviews" ADD CONSTRAINT "document_reviews_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_reviews" ADD CONSTRAINT "document_reviews_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_reviews" ADD CONSTRAINT "document_reviews_reviewer_id_users_id_fk" FOREIGN KEY ("reviewer_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "facility_employees" ADD CONSTRAINT "facility_employees_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "facility_employees" ADD CONSTRAINT "facility_employees_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "facility_vendors" ADD CONSTRAINT "facility_vendors_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "facility_vendors" ADD CONSTRAINT "facility_vendors_vendor_id_vendors_id_fk" FOREIGN KEY ("vendor_id") REFERENCES "public"."vendors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "facility_vendors" ADD CONSTRAINT "facility_vendors_lapsed_document_id_documents_id_fk" FOREIGN KEY ("lapsed_document_id") REFERENCES "public"."documents"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sent_expiry_warnings" ADD CONSTRAINT "sent_expiry_warnings_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sent_expiry_warnings" ADD CONSTRAINT "sent_expiry_warnings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_vendor_id_vendors_id_fk" FOREIGN KEY ("vendor_id") REFERENCES "public"."vendors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "employees" ADD CONSTRAINT "employees_vendor_id_vendors_id_fk" FOREIGN KEY ("vendor_id") REFERENCES "public"."vendors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "employees" ADD CONSTRAINT "employees_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "employees" ADD CONSTRAINT "employees_portrait_id_portraits_id_fk" FOREIGN KEY ("portrait_id") REFERENCES "public"."portraits"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "employees" ADD CONSTRAINT "employees_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_vendor_id_vendors_id_fk" FOREIGN KEY ("vendor_id") REFERENCES "public"."vendors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "portraits" ADD CONSTRAINT "portraits_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "facility_users" ADD CONSTRAINT "facility_users_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "facility_users" ADD CONSTRAINT "facility_users_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_vendor_id_vendors_id_fk" FOREIGN KEY ("vendor_id") REFERENCES "public"."vendors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "locations" ADD CONSTRAINT "locations_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "resources" ADD CONSTRAINT "resources_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_reports" ADD CONSTRAINT "saved_reports_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_reports" ADD CONSTRAINT "saved_reports_owner_id_facility_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."facility_users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roll_call_entries" ADD CONSTRAINT "roll_call_entries_roll_call_id_roll_calls_id_fk" FOREIGN KEY ("roll_call_id") REFERENCES "public"."roll_calls"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roll_call_entries" ADD CONSTRAINT "roll_call_entries_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roll_call_entries" ADD CONSTRAINT "roll_call_entries_vendor_id_vendors_id_fk" FOREIGN KEY ("vendor_id") REFERENCES "public"."vendors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roll_call_entries" ADD CONSTRAINT "roll_call_entries_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roll_calls" ADD CONSTRAINT "roll_calls_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_windows" ADD CONSTRAINT "access_windows_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_windows" ADD CONSTRAINT "access_windows_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_windows" ADD CONSTRAINT "access_windows_vendor_id_vendors_id_fk" FOREIGN KEY ("vendor_id") REFERENCES "public"."vendors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_windows" ADD CONSTRAINT "access_windows_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_resource_id_resources_id_fk" FOREIGN KEY ("resource_id") REFERENCES "public"."resources"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vendor_users" ADD CONSTRAINT "vendor_users_vendor_id_vendors_id_fk" FOREIGN KEY ("vendor_id") REFERENCES "public"."vendors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vendor_users" ADD CONSTRAINT "vendor_users_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_vendor_id_vendors_id_fk" FOREIGN KEY ("vendor_id") REFERENCES "public"."vendors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "access_overrides_employee_id_end_index" ON "access_overrides" USING btree ("employee_id","end");--> statement-breakpoint
CREATE INDEX "access_overrides_facility_id_end_id_index" ON "access_overrides" USING btree ("facility_id","end","id");--> statement-breakpoint
CREATE INDEX "access_overrides_created_by_name_index" ON "access_overrides" USING btree ("created_by_name") WHERE "access_overrides"."created_by_name" like '%@%';--> statement-breakpoint
CREATE INDEX "document_reviews_reviewer_id_index" ON "document_reviews" USING btree ("reviewer_id");--> statement-breakpoint
CREATE INDEX "document_reviews_facility_id_status_index" ON "document_reviews" USING btree ("facility_id","status");--> statement-breakpoint
CREATE INDEX "document_reviews_queue_index" ON "document_reviews" USING btree ("facility_id",((0 * 1e14 + extract(epoch from updated_at - timestamptz 'epoch') * 1000)::bigint),"document_id") WHERE status = 'submitted';--> statement-breakpoint
CREATE INDEX "facility_employees_employee_id_index" ON "facility_employees" USING btree ("employee_id");--> statement-breakpoint
CREATE INDEX "facility_employees_facility_id_status_index" ON "facility_employees" USING btree ("facility_id","status");--> statement-breakpoint
CREATE INDEX "facility_employees_queue_index" ON "facility_employees" USING btree ("facility_id",((2 * 1e14 + extract(epoch from updated_at - timestamptz 'epoch') * 1000)::bigint),"employee_id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "facility_vendors_vendor_id_index" ON "facility_vendors" USING btree ("vendor_id");--> statement-breakpoint
CREATE INDEX "facility_vendors_queue_index" ON "facility_vendors" USING btree ("facility_id",((1 * 1e14 + extract(epoch from updated_at - timestamptz 'epoch') * 1000)::bigint),"vendor_id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "sent_expiry_warnings_user_id_index" ON "sent_expiry_warnings" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "audit_events_facility_id_created_at_sequence_number_index" ON "audit_events" USING btree ("facility_id","created_at","sequence_number");--> statement-breakpoint
CREATE INDEX "audit_events_facility_id_action_created_at_index" ON "audit_events" USING btree ("facility_id","action","created_at");--> statement-breakpoint
CREATE INDEX "audit_events_subject_id_index" ON "audit_events" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "audit_events_actor_name_index" ON "audit_events" USING btree ("actor_name") WHERE "audit_events"."actor_name" like '%@%';--> statement-breakpoint
CREATE INDEX "audit_events_subject_name_index" ON "audit_events" USING btree ("subject_name") WHERE "audit_events"."subject_name" like '%@%';--> statement-breakpoint
CREATE INDEX "audit_events_names_index" ON "audit_events" USING gin (to_tsvector('simple', translate(lower(coalesce("actor_name", '') || ' ' || "subject_name"), ' aeinorlstmcdhubgkpvyfjwzqxàáâãäåāăąạảấầẩẫậắằẳẵặçćčďèéêëēėęěẹẻẽếềểễệğìíîïĩīįỉịľñńňòóôõöōőơọỏốồổỗộớờởỡợřśşšșţťțùúûüũūůűųưụủứừửữựýÿỳỵỷỹźżžÀÁÂÃÄÅĀĂĄẠẢẤẦẨẪẬẮẰẲẴẶÇĆČĎÈÉÊËĒĖĘĚẸẺẼẾỀỂỄỆĞÌÍÎÏĨĪĮỈỊĽÑŃŇÒÓÔÕÖŌŐƠỌỎỐỒỔỖỘỚỜỞỠỢŘŚŞŠȘŢŤȚÙÚÛÜŨŪŮŰŲƯỤỦỨỪỬỮỰÝŸỲỴỶỸŹŻŽđĐłŁøØı‘’', ' aeinorlstmcdhubgkpvyfjwzqxaaaaaaaaaaaaaaaaaaaaacccdeeeeeeeeeeeeeeeegiiiiiiiiilnnnoooooooooooooooooooorsssstttuuuuuuuuuuuuuuuuuyyyyyyzzzaaaaaaaaaaaaaaaaaaaaacccdeeeeeeeeeeeeeeeegiiiiiiiiilnnnoooooooooooooooooooorsssstttuuuuuuuuuuuuuuuuuyyyyyyzzzddllooi''''')));--> statement-breakpoint
CREATE INDEX "documents_owner_id_type_index" ON "documents" USING btree ("owner_id","type");--> statement-breakpoint
CREATE INDEX "documents_vendor_id_created_at_id_index" ON "documents" USING btree ("vendor_id","created_at","id");--> statement-breakpoint
CREATE INDEX "documents_created_at_id_index" ON "documents" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "documents_expires_on_id_index" ON "documents" USING btree ("expires_on","id");--> statement-breakpoint
CREATE INDEX "employees_vendor_id_full_name_id_index" ON "employees" USING btree ("vendor_id","full_name","id");--> statement-breakpoint
CREATE INDEX "employees_full_name_id_search_name_index" ON "employees" USING btree ("full_name","id","search_name");--> statement-breakpoint
CREATE INDEX "employees_group_id_index" ON "employees" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "employees_email_index" ON "employees" USING btree ("email");--> statement-breakpoint
CREATE INDEX "employees_portrait_id_index" ON "employees" USING btree ("portrait_id");--> statement-breakpoint
CREATE UNIQUE INDEX "employees_user_vendor_unique" ON "employees" USING btree ("user_id","vendor_id");--> statement-breakpoint
CREATE UNIQUE INDEX "employees_vendor_email_unique" ON "employees" USING btree ("vendor_id","email");--> statement-breakpoint
CREATE INDEX "groups_vendor_id_name_index" ON "groups" USING btree ("vendor_id","name");--> statement-breakpoint
CREATE UNIQUE INDEX "groups_vendor_name_unique" ON "groups" USING btree ("vendor_id",lower("name"));--> statement-breakpoint
CREATE INDEX "portraits_employee_id_index" ON "portraits" USING btree ("employee_id");--> statement-breakpoint
CREATE UNIQUE INDEX "facility_users_facility_id_user_id_index" ON "facility_users" USING btree ("facility_id","user_id");--> statement-breakpoint
CREATE INDEX "facility_users_user_id_index" ON "facility_users" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "invitations_email_index" ON "invitations" USING btree ("email");--> statement-breakpoint
CREATE INDEX "invitations_facility_id_index" ON "invitations" USING btree ("facility_id");--> statement-breakpoint
CREATE INDEX "invitations_vendor_id_index" ON "invitations" USING btree ("vendor_id");--> statement-breakpoint
CREATE INDEX "invitations_employee_id_index" ON "invitations" USING btree ("employee_id");--> statement-breakpoint
CREATE INDEX "locations_facility_id_name_index" ON "locations" USING btree ("facility_id","name");--> statement-breakpoint
CREATE INDEX "resources_location_id_index" ON "resources" USING btree ("location_id");--> statement-breakpoint
CREATE INDEX "notifications_user_id_membership_id_created_at_id_index" ON "notifications" USING btree ("user_id","membership_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("user_id","membership_id") WHERE "notifications"."read_at" is null;--> statement-breakpoint
CREATE INDEX "push_tokens_user_id_index" ON "push_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "push_tokens_session_id_index" ON "push_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "saved_reports_facility_id_name_id_index" ON "saved_reports" USING btree ("facility_id","name","id");--> statement-breakpoint
CREATE INDEX "saved_reports_owner_id_index" ON "saved_reports" USING btree ("owner_id");--> statement-breakpoint
CREATE UNIQUE INDEX "roll_call_entries_roll_call_id_employee_id_index" ON "roll_call_entries" USING btree ("roll_call_id","employee_id");--> statement-breakpoint
CREATE INDEX "roll_call_entries_employee_id_index" ON "roll_call_entries" USING btree ("employee_id");--> statement-breakpoint
CREATE INDEX "roll_call_entries_roll_call_id_index" ON "roll_call_entries" USING btree ("roll_call_id") WHERE not "roll_call_entries"."is_safe";--> statement-breakpoint
CREATE INDEX "roll_call_entries_marked_by_name_index" ON "roll_call_entries" USING btree ("marked_by_name") WHERE "roll_call_entries"."marked_by_name" like '%@%';--> statement-breakpoint
CREATE UNIQUE INDEX "roll_calls_one_active_per_facility" ON "roll_calls" USING btree ("facility_id") WHERE "roll_calls"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "roll_calls_facility_id_started_at_id_index" ON "roll_calls" USING btree ("facility_id","started_at","id");--> statement-breakpoint
CREATE INDEX "access_windows_facility_id_vendor_id_index" ON "access_windows" USING btree ("facility_id","vendor_id");--> statement-breakpoint
CREATE INDEX "access_windows_vendor_id_index" ON "access_windows" USING btree ("vendor_id");--> statement-breakpoint
CREATE INDEX "bookings_resource_id_end_index" ON "bookings" USING btree ("resource_id","end");--> statement-breakpoint
CREATE INDEX "bookings_employee_id_end_index" ON "bookings" USING btree ("employee_id","end");--> statement-breakpoint
CREATE INDEX "bookings_group_id_end_index" ON "bookings" USING btree ("group_id","end");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_email_index" ON "sign_in_codes" USING btree ("email");--> statement-breakpoint
CREATE UNIQUE INDEX "vendor_users_vendor_id_user_id_index" ON "vendor_users" USING btree ("vendor_id","user_id");--> statement-breakpoint
CREATE INDEX "vendor_users_user_id_index" ON "vendor_users" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "vendors_name_id_index" ON "vendors" USING btree ("name","id");--> statement-breakpoint
CREATE UNIQUE INDEX "visits_one_open_per_employee" ON "visits" USING btree ("employee_id","facility_id") WHERE "visits"."state" in ('requested', 'granted');--> statement-breakpoint
CREATE INDEX "visits_alarm_index" ON "visits" USING btree ("employee_id") WHERE "visits"."state" = 'alarm';--> statement-breakpoint
CREATE INDEX "visits_facility_id_state_requested_at_id_index" ON "visits" USING btree ("facility_id","state","requested_at","id");--> statement-breakpoint
CREATE INDEX "visits_facility_id_requested_at_id_index" ON "visits" USING btree ("facility_id","requested_at","id");--> statement-breakpoint
CREATE INDEX "visits_facility_id_check_out_at_index" ON "visits" USING btree ("facility_id","check_out_at");--> statement-breakpoint
CREATE INDEX "visits_facility_id_occurred_at_id_index" ON "visits" USING btree ("facility_id","occurred_at","id");--> statement-breakpoint
CREATE INDEX "visits_with_failures_index" ON "visits" USING btree ("facility_id","requested_at","id") WHERE "visits"."failures" <> '[]';--> statement-breakpoint
CREATE INDEX "visits_requested_index" ON "visits" USING btree ("requested_at") WHERE "visits"."state" = 'requested';--> statement-breakpoint
CREATE INDEX "visits_location_id_requested_at_id_index" ON "visits" USING btree ("location_id","requested_at","id");--> statement-breakpoint
CREATE INDEX "visits_vendor_id_requested_at_id_index" ON "visits" USING btree ("vendor_id","requested_at","id");--> statement-breakpoint
CREATE INDEX "visits_employee_id_requested_at_id_index" ON "visits" USING btree ("employee_id","requested_at","id");--> statement-breakpoint
CREATE INDEX "visits_decided_by_name_index" ON "visits" USING btree ("decided_by_name") WHERE "visits"."decided_by_name" like '%@%';--> statement-breakpoint
CREATE VIEW "public"."review_items" AS (
  select item.id, kind, item.facility_id,
    coalesce(documents.vendor_id, employees.vendor_id, item.id) as vendor_id,
    employees.id as employee_id, user_id, type as document_type, submitted_at, sort_key
  from (
    select 'document', document_id, facility_id, status = 'submitted', updated_at, ((0 * 1e14 + extract(epoch from updated_at - timestamptz 'epoch') * 1000)::bigint)
    from document_reviews
    union all
    select 'vendor', vendor_id, facility_id, status = 'pending', updated_at, ((1 * 1e14 + extract(epoch from updated_at - timestamptz 'epoch') * 1000)::bigint)
    from facility_vendors
    union all
    select 'employee', employee_id, facility_id, status = 'pending', updated_at, ((2 * 1e14 + extract(epoch from updated_at - timestamptz 'epoch') * 1000)::bigint)
    from facility_employees
  ) as item (kind, id, facility_id, is_pending, submitted_at, sort_key)
  left join documents on kind = 'document' and documents.id = item.id
  left join employees on employees.id = coalesce(owner_id, item.id)
  left join facility_employees as submission
    on submission.facility_id = item.facility_id and submission.employee_id = employees.id
  where is_pending and disabled_at is null
    and (employees.id is null or submission.employee_id is not null)
);--> statement-breakpoint
CREATE VIEW "public"."memberships" AS (
  select id, user_id, role::text, facility_id as organization_id, location_ids from facility_users
  union all
  select id, user_id, 'vendor_admin'::text, vendor_id, '{}'::uuid[] from vendor_users
  union all
  select id, user_id, 'employee'::text, vendor_id, '{}'::uuid[] from employees
);