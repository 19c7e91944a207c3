CREATE TABLE `alerts` (
	`id` text PRIMARY KEY NOT NULL,
	`issuer_id` text NOT NULL,
	`key_id` text NOT NULL,
	`cancels_id` text,
	`severity` text NOT NULL,
	`category` text NOT NULL,
	`search_title` text NOT NULL,
	`hash` text NOT NULL,
	`received_at_ms` integer NOT NULL,
	`expires_at_ms` integer NOT NULL,
	`cancelled_at_ms` integer,
	`via` text NOT NULL,
	`hops` integer NOT NULL,
	`verification` text NOT NULL,
	`in_area` integer NOT NULL,
	`state` text NOT NULL,
	`read` integer NOT NULL,
	`relay_count` integer NOT NULL,
	`is_own` integer NOT NULL,
	`is_hidden` integer NOT NULL,
	`notification_state` text NOT NULL,
	`upload_state` text NOT NULL,
	`upload_failure_message` text,
	`alert` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `alerts_for_history` ON `alerts` (`cancels_id`,`is_hidden`,`received_at_ms`,`category`,`severity`,`search_title`);--> statement-breakpoint
CREATE INDEX `alerts_by_state` ON `alerts` (`state`,`expires_at_ms`);--> statement-breakpoint
CREATE INDEX `alerts_by_verification` ON `alerts` (`verification`,`key_id`);--> statement-breakpoint
CREATE INDEX `alerts_by_hash` ON `alerts` (`hash`);--> statement-breakpoint
CREATE INDEX `alerts_by_notification_state` ON `alerts` (`notification_state`);--> statement-breakpoint
CREATE INDEX `alerts_by_upload_state` ON `alerts` (`upload_state`);--> statement-breakpoint
CREATE TABLE `counters` (
	`name` text PRIMARY KEY NOT NULL,
	`count` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `cursors` (
	`name` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `issuer_keys` (
	`key_id` text PRIMARY KEY NOT NULL,
	`hash` text NOT NULL,
	`fetched_at_ms` integer NOT NULL,
	`issuer_key` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `peer_sightings` (
	`peer_id` text PRIMARY KEY NOT NULL,
	`last_seen_at_ms` integer NOT NULL,
	`rssi` integer
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`id` text PRIMARY KEY NOT NULL,
	`hash` text NOT NULL,
	`issuer_id` text NOT NULL,
	`key_id` text NOT NULL,
	`expires_at_ms` integer NOT NULL
);
