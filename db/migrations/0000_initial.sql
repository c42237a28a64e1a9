CREATE TABLE `files` (
	`file_url` text PRIMARY KEY NOT NULL,
	`file_name` text NOT NULL,
	`mime_type` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`stored_at` text NOT NULL,
	`is_uploaded` integer NOT NULL,
	`failure_code` text
);
--> statement-breakpoint
CREATE TABLE `key_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`record_id` text NOT NULL,
	`server_data` text,
	`rejection_code` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_record_id_unique` ON `outbox` (`record_id`);--> statement-breakpoint
CREATE TABLE `records` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`room_id` text,
	`field_value` text,
	`sort_key` text NOT NULL,
	`search_text` text NOT NULL,
	`file_urls` text,
	`deleted_at` text,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `records_by_type` ON `records` (`type`,`sort_key`,`id`,`room_id`,`search_text`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `records_by_room` ON `records` (`type`,`room_id`,`sort_key`,`id`) WHERE deleted_at is null and room_id is not null;--> statement-breakpoint
CREATE INDEX `records_by_field` ON `records` (`type`,`field_value`,`sort_key`,`id`) WHERE deleted_at is null and field_value is not null;--> statement-breakpoint
CREATE INDEX `records_with_files` ON `records` (`deleted_at`,`file_urls`) WHERE file_urls is not null;