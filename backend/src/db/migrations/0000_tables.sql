CREATE TABLE `tokens` (
	`hash` text PRIMARY KEY NOT NULL,
	`use` text NOT NULL,
	`user_id` text NOT NULL,
	`device_id` text NOT NULL,
	`expires_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `tokens_by_device` ON `tokens` (`user_id`,`device_id`);--> statement-breakpoint
CREATE INDEX `tokens_by_expiry` ON `tokens` (`expires_at`);--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`email_key` text NOT NULL,
	`password_hash` text NOT NULL,
	`display_name` text NOT NULL,
	`name_key` text NOT NULL,
	`avatar_url` text,
	`interests` text DEFAULT '[]' NOT NULL,
	`role` text DEFAULT 'member' NOT NULL,
	`tier` text DEFAULT 'free' NOT NULL,
	`xp` integer DEFAULT 0 NOT NULL,
	`coins` integer DEFAULT 0 NOT NULL,
	`coins_earned` integer DEFAULT 0 NOT NULL,
	`coins_from_manual` integer DEFAULT 0 NOT NULL,
	`coins_from_late` integer DEFAULT 0 NOT NULL,
	`coins_from_own` integer DEFAULT 0 NOT NULL,
	`streak_current` integer DEFAULT 0 NOT NULL,
	`streak_best` integer DEFAULT 0 NOT NULL,
	`last_streak_date` text,
	`last_frozen_date` text,
	`timezone` text NOT NULL,
	`timezone_changed_at` text,
	`onboarded` integer DEFAULT false NOT NULL,
	`created_at` text NOT NULL,
	CONSTRAINT "balance_not_negative" CHECK("users"."coins" >= 0)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `users_emailKey_unique` ON `users` (`email_key`);--> statement-breakpoint
CREATE UNIQUE INDEX `users_nameKey_unique` ON `users` (`name_key`);--> statement-breakpoint
CREATE TABLE `activities` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`client_id` text NOT NULL,
	`request_hash` text NOT NULL,
	`type` text NOT NULL,
	`source` text NOT NULL,
	`started_at` text NOT NULL,
	`ended_at` text NOT NULL,
	`distance_m` real NOT NULL,
	`duration_s` integer NOT NULL,
	`reps` integer,
	`pauses` text NOT NULL,
	`route` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `activities_by_client_id` ON `activities` (`user_id`,`client_id`);--> statement-breakpoint
CREATE TABLE `tier_periods` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`tier` text NOT NULL,
	`first_day` text NOT NULL,
	`last_day` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `tier_periods_by_user` ON `tier_periods` (`user_id`,`last_day`);--> statement-breakpoint
CREATE TABLE `challenges` (
	`id` text PRIMARY KEY NOT NULL,
	`community_id` text NOT NULL,
	`client_id` text NOT NULL,
	`request_hash` text NOT NULL,
	`title` text NOT NULL,
	`kind` text NOT NULL,
	`goal` real NOT NULL,
	`unit` text NOT NULL,
	`xp_reward` integer NOT NULL,
	`coin_reward` integer NOT NULL,
	`earlier_terms` text DEFAULT '[]' NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text,
	`participant_count` integer DEFAULT 0 NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`community_id`) REFERENCES `communities`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `challenges_by_client_id` ON `challenges` (`community_id`,`client_id`);--> statement-breakpoint
CREATE TABLE `ledger` (
	`id` integer PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`delta` integer NOT NULL,
	`reason` text NOT NULL,
	`ref_id` text NOT NULL,
	`title` text NOT NULL,
	`withheld` integer NOT NULL,
	`balance` integer NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "running_balance_not_negative" CHECK("ledger"."balance" >= 0)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `ledger_pays_once` ON `ledger` (`user_id`,`reason`,`ref_id`);--> statement-breakpoint
CREATE INDEX `ledger_by_user` ON `ledger` (`user_id`);--> statement-breakpoint
CREATE TABLE `communities` (
	`id` text PRIMARY KEY NOT NULL,
	`creator_id` text NOT NULL,
	`client_id` text NOT NULL,
	`request_hash` text NOT NULL,
	`name` text NOT NULL,
	`description` text NOT NULL,
	`cover_url` text,
	`price_tier` text NOT NULL,
	`member_count` integer DEFAULT 0 NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`creator_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `communities_by_client_id` ON `communities` (`creator_id`,`client_id`);--> statement-breakpoint
CREATE INDEX `communities_by_size` ON `communities` (`member_count`,`id`);--> statement-breakpoint
CREATE TABLE `memberships` (
	`user_id` text NOT NULL,
	`community_id` text NOT NULL,
	`status` text NOT NULL,
	`paid` integer NOT NULL,
	`joined_at` text NOT NULL,
	`expires_at` text,
	`past_lapses` text DEFAULT '[]' NOT NULL,
	PRIMARY KEY(`user_id`, `community_id`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`community_id`) REFERENCES `communities`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `memberships_by_community` ON `memberships` (`community_id`);--> statement-breakpoint
CREATE TABLE `food_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`client_id` text NOT NULL,
	`request_hash` text NOT NULL,
	`date` text NOT NULL,
	`meal` text NOT NULL,
	`name` text NOT NULL,
	`grams` real NOT NULL,
	`kcal` real NOT NULL,
	`protein_g` real NOT NULL,
	`carbs_g` real NOT NULL,
	`fat_g` real NOT NULL,
	`method` text NOT NULL,
	`product_code` text,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `food_by_client_id` ON `food_entries` (`user_id`,`client_id`);--> statement-breakpoint
CREATE INDEX `food_by_day` ON `food_entries` (`user_id`,`date`);--> statement-breakpoint
CREATE TABLE `gift_codes` (
	`id` integer PRIMARY KEY NOT NULL,
	`reward_id` text NOT NULL,
	`fingerprint` text NOT NULL,
	`sealed` blob NOT NULL,
	`redemption_id` text,
	FOREIGN KEY (`reward_id`) REFERENCES `rewards`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`redemption_id`) REFERENCES `redemptions`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `gift_codes_fingerprint_unique` ON `gift_codes` (`fingerprint`);--> statement-breakpoint
CREATE INDEX `gift_codes_by_redemption` ON `gift_codes` (`redemption_id`);--> statement-breakpoint
CREATE TABLE `pick_changes` (
	`user_id` text NOT NULL,
	`challenge_id` text NOT NULL,
	`at` text NOT NULL,
	`on` text NOT NULL,
	`added` integer NOT NULL,
	PRIMARY KEY(`user_id`, `challenge_id`, `at`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`challenge_id`) REFERENCES `challenges`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `picks` (
	`user_id` text NOT NULL,
	`challenge_id` text NOT NULL,
	`track` text NOT NULL,
	`added` integer NOT NULL,
	`at` text NOT NULL,
	`on` text NOT NULL,
	PRIMARY KEY(`user_id`, `challenge_id`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`challenge_id`) REFERENCES `challenges`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `picks_by_challenge` ON `picks` (`challenge_id`);--> statement-breakpoint
CREATE TABLE `active_days` (
	`user_id` text NOT NULL,
	`date` text NOT NULL,
	`xp` integer NOT NULL,
	`coins` integer NOT NULL,
	`streak_current` integer NOT NULL,
	`streak_best` integer NOT NULL,
	`last_frozen_date` text,
	PRIMARY KEY(`user_id`, `date`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `counters` (
	`name` text PRIMARY KEY NOT NULL,
	`value` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `daily_progress` (
	`user_id` text NOT NULL,
	`date` text NOT NULL,
	`challenge_id` text NOT NULL,
	`value` real NOT NULL,
	`completed_at` text,
	`xp_granted` integer NOT NULL,
	`coins_granted` integer NOT NULL,
	PRIMARY KEY(`user_id`, `date`, `challenge_id`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`challenge_id`) REFERENCES `challenges`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `daily_totals` (
	`user_id` text NOT NULL,
	`date` text NOT NULL,
	`track` text NOT NULL,
	`health` real NOT NULL,
	`logged` real NOT NULL,
	`meals` text NOT NULL,
	PRIMARY KEY(`user_id`, `date`, `track`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `logs` (
	`user_id` text NOT NULL,
	`client_id` text NOT NULL,
	`source` text NOT NULL,
	`request_hash` text NOT NULL,
	`track` text NOT NULL,
	`date` text NOT NULL,
	`value` real NOT NULL,
	`meal` text,
	`occurred_at` text NOT NULL,
	`undone` integer NOT NULL,
	PRIMARY KEY(`user_id`, `client_id`, `source`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `logs_by_day` ON `logs` (`user_id`,`date`);--> statement-breakpoint
CREATE TABLE `scores` (
	`community_id` text NOT NULL,
	`board` text NOT NULL,
	`user_id` text NOT NULL,
	`xp` integer NOT NULL,
	`reached` integer NOT NULL,
	PRIMARY KEY(`user_id`, `community_id`, `board`),
	FOREIGN KEY (`community_id`) REFERENCES `communities`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `scores_by_rank` ON `scores` (`community_id`,`board`,"xp" desc,`reached`);--> statement-breakpoint
CREATE TABLE `redemptions` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`reward_id` text NOT NULL,
	`client_id` text NOT NULL,
	`request_hash` text NOT NULL,
	`title` text NOT NULL,
	`kind` text NOT NULL,
	`coins` integer NOT NULL,
	`status` text NOT NULL,
	`note` text,
	`reason` text,
	`cancelled` integer DEFAULT false NOT NULL,
	`created_at` text NOT NULL,
	`ended_at` text,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`reward_id`) REFERENCES `rewards`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `redemptions_by_client_id` ON `redemptions` (`user_id`,`client_id`);--> statement-breakpoint
CREATE INDEX `redemptions_by_user` ON `redemptions` (`user_id`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `redemptions_by_status` ON `redemptions` (`status`,`created_at`,`id`);--> statement-breakpoint
CREATE TABLE `rewards` (
	`id` text PRIMARY KEY NOT NULL,
	`created_by` text NOT NULL,
	`client_id` text NOT NULL,
	`request_hash` text NOT NULL,
	`title` text NOT NULL,
	`kind` text NOT NULL,
	`delivery` text NOT NULL,
	`coin_cost` integer NOT NULL,
	`stock` integer NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`created_by`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "stock_not_negative" CHECK("rewards"."stock" >= 0)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `rewards_by_client_id` ON `rewards` (`created_by`,`client_id`);