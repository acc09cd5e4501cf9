CREATE TABLE `activities` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`unknown_fields` text,
	`unsent` integer DEFAULT true NOT NULL,
	`cloud_tag` text,
	`cloud_epoch` integer,
	`name` text NOT NULL,
	`color` text NOT NULL,
	`icon` text NOT NULL,
	`group_id` text,
	`parent_id` text,
	`hourly_rate_cents` integer,
	`archived` integer DEFAULT false NOT NULL,
	`sort_order` integer NOT NULL,
	`created_at` integer NOT NULL,
	`deleted_at` integer
);
--> statement-breakpoint
CREATE INDEX `activities_unsent` ON `activities` (`id`) WHERE unsent = 1;--> statement-breakpoint
CREATE TABLE `activity_groups` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`unknown_fields` text,
	`unsent` integer DEFAULT true NOT NULL,
	`cloud_tag` text,
	`cloud_epoch` integer,
	`name` text NOT NULL,
	`sort_order` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `activity_groups_unsent` ON `activity_groups` (`id`) WHERE unsent = 1;--> statement-breakpoint
CREATE TABLE `entries` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`unknown_fields` text,
	`unsent` integer DEFAULT true NOT NULL,
	`cloud_tag` text,
	`cloud_epoch` integer,
	`activity_id` text NOT NULL,
	`start_at` integer NOT NULL,
	`end_at` integer,
	`pauses` text DEFAULT '[]' NOT NULL,
	`paused_ms` integer DEFAULT 0 NOT NULL,
	`pause_started_at` integer,
	`note` text DEFAULT '' NOT NULL,
	`source` text NOT NULL,
	`external_id` text,
	`rate_cents_snapshot` integer,
	`start_utc_offset` integer NOT NULL,
	`end_utc_offset` integer,
	`place_id` text,
	`invoice_id` text,
	`deleted_at` integer,
	`span_limit` integer GENERATED ALWAYS AS (CASE WHEN end_at - start_at <= 7200000 THEN 7200000 WHEN end_at - start_at <= 57600000 THEN 57600000 WHEN end_at - start_at <= 460800000 THEN 460800000 WHEN end_at - start_at <= 3686400000 THEN 3686400000 ELSE 8640000000000000 END) STORED,
	CONSTRAINT "entries_duration_not_negative" CHECK(end_at IS NULL OR end_at - start_at >= paused_ms)
);
--> statement-breakpoint
CREATE INDEX `entries_unsent` ON `entries` (start_at,`id`) WHERE unsent = 1 AND source <> 'health';--> statement-breakpoint
CREATE UNIQUE INDEX `entries_single_running` ON `entries` (`deleted`) WHERE end_at IS NULL AND deleted = 0;--> statement-breakpoint
CREATE INDEX `entries_by_span` ON `entries` (`span_limit`,`start_at`,`end_at`,`paused_ms`,`activity_id`) WHERE deleted = 0;--> statement-breakpoint
CREATE INDEX `entries_by_end` ON `entries` (`end_at`) WHERE deleted = 0;--> statement-breakpoint
CREATE INDEX `entries_by_activity` ON `entries` (`activity_id`,`start_at`) WHERE deleted = 0;--> statement-breakpoint
CREATE INDEX `entries_by_external_id` ON `entries` (`external_id`) WHERE external_id IS NOT NULL;--> statement-breakpoint
CREATE INDEX `entries_by_event_title` ON `entries` (`note`,`activity_id`,`external_id`) WHERE source = 'calendar' AND deleted = 0;--> statement-breakpoint
CREATE INDEX `entries_by_invoice` ON `entries` (`invoice_id`) WHERE invoice_id IS NOT NULL;--> statement-breakpoint
CREATE INDEX `entries_unbilled` ON `entries` (`start_at`,`end_at`,`paused_ms`,`rate_cents_snapshot`) WHERE deleted = 0 AND invoice_id IS NULL AND rate_cents_snapshot IS NOT NULL;--> statement-breakpoint
CREATE INDEX `entries_by_deleted_at` ON `entries` (`deleted_at`) WHERE deleted_at IS NOT NULL;--> statement-breakpoint
CREATE TABLE `goals` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`unknown_fields` text,
	`unsent` integer DEFAULT true NOT NULL,
	`cloud_tag` text,
	`cloud_epoch` integer,
	`target_type` text NOT NULL,
	`target_id` text NOT NULL,
	`period` text NOT NULL,
	`direction` text NOT NULL,
	`target_minutes` integer NOT NULL,
	`active` integer NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `goals_unsent` ON `goals` (`id`) WHERE unsent = 1;--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`unknown_fields` text,
	`unsent` integer DEFAULT true NOT NULL,
	`cloud_tag` text,
	`cloud_epoch` integer,
	`title` text NOT NULL,
	`time` text NOT NULL,
	`weekdays` text NOT NULL,
	`activity_id` text,
	`enabled` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `reminders_unsent` ON `reminders` (`id`) WHERE unsent = 1;--> statement-breakpoint
CREATE TABLE `clients` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`unknown_fields` text,
	`unsent` integer DEFAULT true NOT NULL,
	`cloud_tag` text,
	`cloud_epoch` integer,
	`name` text NOT NULL,
	`address` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `clients_unsent` ON `clients` (`id`) WHERE unsent = 1;--> statement-breakpoint
CREATE TABLE `invoice_entries` (
	`entry_id` text NOT NULL,
	`invoice_id` text NOT NULL,
	PRIMARY KEY(`entry_id`, `invoice_id`)
);
--> statement-breakpoint
CREATE INDEX `invoice_entries_by_invoice` ON `invoice_entries` (`invoice_id`);--> statement-breakpoint
CREATE TABLE `invoice_overlaps` (
	`first_id` text NOT NULL,
	`second_id` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `invoices` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`unknown_fields` text,
	`unsent` integer DEFAULT true NOT NULL,
	`cloud_tag` text,
	`cloud_epoch` integer,
	`number` text NOT NULL,
	`client_name` text NOT NULL,
	`from_date` text NOT NULL,
	`to_date` text NOT NULL,
	`issue_date` text NOT NULL,
	`due_date` text NOT NULL,
	`currency` text NOT NULL,
	`rounding_minutes` integer NOT NULL,
	`line_grouping` text NOT NULL,
	`tax_label` text NOT NULL,
	`tax_rate` integer,
	`subtotal_cents` integer NOT NULL,
	`tax_cents` integer NOT NULL,
	`total_cents` integer NOT NULL,
	`billed_start` integer NOT NULL,
	`billed_end` integer NOT NULL,
	`created_at` integer NOT NULL,
	`paid_at` integer,
	`voided_at` integer,
	`client_address` text NOT NULL,
	`sender_name` text NOT NULL,
	`sender_details` text NOT NULL,
	`payment_terms` text NOT NULL,
	`activity_ids` text NOT NULL,
	`billed_time` text NOT NULL,
	`entry_ids` text NOT NULL,
	`lines` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `invoices_unsent` ON `invoices` (`id`) WHERE unsent = 1;--> statement-breakpoint
CREATE TABLE `place_visits` (
	`place_id` text PRIMARY KEY NOT NULL,
	`arrived_at` integer NOT NULL,
	`left_at` integer
);
--> statement-breakpoint
CREATE TABLE `places` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`unknown_fields` text,
	`unsent` integer DEFAULT true NOT NULL,
	`cloud_tag` text,
	`cloud_epoch` integer,
	`name` text NOT NULL,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	`radius_m` integer NOT NULL,
	`activity_id` text NOT NULL,
	`stop_on_leave` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `places_unsent` ON `places` (`id`) WHERE unsent = 1;--> statement-breakpoint
CREATE TABLE `entry_rollups` (
	`bucket` integer NOT NULL,
	`activity_id` text NOT NULL,
	`duration_ms` integer NOT NULL,
	`earnings_1` integer NOT NULL,
	`earnings_100` integer NOT NULL,
	`earnings_1000` integer NOT NULL,
	PRIMARY KEY(`bucket`, `activity_id`)
);
--> statement-breakpoint
CREATE TABLE `folded_notes` (
	`entry_id` text PRIMARY KEY NOT NULL,
	`folded` text
);
--> statement-breakpoint
CREATE INDEX `folded_notes_pending` ON `folded_notes` (`entry_id`) WHERE folded IS NULL;--> statement-breakpoint
CREATE TABLE `local_settings` (
	`id` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`unknown_fields` text,
	`unsent` integer DEFAULT true NOT NULL,
	`cloud_tag` text,
	`cloud_epoch` integer,
	`value` text
);
--> statement-breakpoint
CREATE INDEX `settings_unsent` ON `settings` (`id`) WHERE unsent = 1 AND id NOT GLOB 'health:*';--> statement-breakpoint
CREATE TABLE `conflicts` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`unknown_fields` text,
	`unsent` integer DEFAULT true NOT NULL,
	`cloud_tag` text,
	`cloud_epoch` integer,
	`losing_version` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `conflicts_unsent` ON `conflicts` (`id`) WHERE unsent = 1;--> statement-breakpoint
CREATE TABLE `quarantined_records` (
	`key` text PRIMARY KEY NOT NULL,
	`tag` text NOT NULL,
	`payload` text NOT NULL
);
