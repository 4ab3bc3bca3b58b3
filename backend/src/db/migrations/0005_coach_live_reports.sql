CREATE TABLE `coach_messages` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`client_id` text NOT NULL,
	`request_hash` text NOT NULL,
	`role` text NOT NULL,
	`text` text NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `coach_by_client_id` ON `coach_messages` (`user_id`,`client_id`,`role`);--> statement-breakpoint
CREATE INDEX `coach_by_user` ON `coach_messages` (`user_id`,`id`);--> statement-breakpoint
CREATE TABLE `live_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`community_id` text NOT NULL,
	`host_id` text NOT NULL,
	`client_id` text NOT NULL,
	`request_hash` text NOT NULL,
	`title` text NOT NULL,
	`kind` text NOT NULL,
	`starts_at` text NOT NULL,
	`closed_at` text,
	FOREIGN KEY (`community_id`) REFERENCES `communities`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`host_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sessions_by_client_id` ON `live_sessions` (`community_id`,`client_id`);--> statement-breakpoint
CREATE INDEX `sessions_by_start` ON `live_sessions` (`community_id`,`starts_at`,`id`);--> statement-breakpoint
CREATE TABLE `bug_reports` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`client_id` text NOT NULL,
	`request_hash` text NOT NULL,
	`text` text NOT NULL,
	`device` text NOT NULL,
	`screenshot_url` text,
	`status` text DEFAULT 'new' NOT NULL,
	`coins_granted` integer DEFAULT 0 NOT NULL,
	`paid_month` text,
	`created_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `reports_by_client_id` ON `bug_reports` (`user_id`,`client_id`);--> statement-breakpoint
CREATE INDEX `reports_by_status` ON `bug_reports` (`status`,`id`);--> statement-breakpoint
ALTER TABLE `users` ADD `morning_reminder` text;--> statement-breakpoint
ALTER TABLE `users` ADD `streak_reminder` text;--> statement-breakpoint
ALTER TABLE `users` ADD `deleted_at` text;