CREATE TABLE `code_batches` (
	`id` text PRIMARY KEY NOT NULL,
	`reward_id` text NOT NULL,
	`state` text NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`reward_id`) REFERENCES `rewards`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `code_batches_by_reward` ON `code_batches` (`reward_id`,`state`);--> statement-breakpoint
CREATE TABLE `code_lots` (
	`batch_id` text NOT NULL,
	`expires_on` text NOT NULL,
	`size` integer NOT NULL,
	`free` integer NOT NULL,
	PRIMARY KEY(`batch_id`, `expires_on`),
	FOREIGN KEY (`batch_id`) REFERENCES `code_batches`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "lot_not_negative" CHECK("code_lots"."free" >= 0)
);
--> statement-breakpoint
CREATE TABLE `pictures` (
	`id` text PRIMARY KEY NOT NULL,
	`slot` text NOT NULL,
	`is_public` integer NOT NULL,
	`bytes` blob NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `pictures_slot_unique` ON `pictures` (`slot`);--> statement-breakpoint
CREATE TABLE `switches` (
	`name` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `trail` (
	`id` integer PRIMARY KEY NOT NULL,
	`actor_id` text NOT NULL,
	`action` text NOT NULL,
	`subject` text NOT NULL,
	`member_id` text,
	`detail` text NOT NULL,
	`at` text NOT NULL,
	FOREIGN KEY (`actor_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`member_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
DROP INDEX `gift_codes_by_redemption`;--> statement-breakpoint
ALTER TABLE `gift_codes` ADD `batch_id` text REFERENCES code_batches(id);--> statement-breakpoint
ALTER TABLE `gift_codes` ADD `expires_on` text DEFAULT '9999-12-31' NOT NULL;--> statement-breakpoint
ALTER TABLE `gift_codes` ADD `sent_at` text;--> statement-breakpoint
ALTER TABLE `gift_codes` ADD `replaced_at` text;--> statement-breakpoint
CREATE UNIQUE INDEX `one_code_a_redemption` ON `gift_codes` (`redemption_id`) WHERE redemption_id is not null and replaced_at is null;--> statement-breakpoint
CREATE INDEX `free_codes` ON `gift_codes` (`batch_id`,`expires_on`) WHERE redemption_id is null;--> statement-breakpoint
ALTER TABLE `users` ADD `country` text;--> statement-breakpoint
ALTER TABLE `users` ADD `saving_for` text;--> statement-breakpoint
ALTER TABLE `users` ADD `redemptions_paused` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `communities` ADD `coins_stopped` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `redemptions` ADD `category` text DEFAULT 'other' NOT NULL;--> statement-breakpoint
ALTER TABLE `redemptions` ADD `face_cents` integer;--> statement-breakpoint
ALTER TABLE `redemptions` ADD `currency` text;--> statement-breakpoint
ALTER TABLE `redemptions` ADD `delivery` text DEFAULT 'manual' NOT NULL;--> statement-breakpoint
ALTER TABLE `redemptions` ADD `instructions` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `redemptions` ADD `updated_at` text;--> statement-breakpoint
ALTER TABLE `redemptions` ADD `unseen` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `redemptions` ADD `sealed_address` blob;--> statement-breakpoint
ALTER TABLE `redemptions` ADD `codes_sent` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `redemptions` ADD `expires_on` text;--> statement-breakpoint
ALTER TABLE `redemptions` ADD `used_at` text;--> statement-breakpoint
ALTER TABLE `redemptions` ADD `problem` text;--> statement-breakpoint
ALTER TABLE `redemptions` ADD `reported_at` text;--> statement-breakpoint
ALTER TABLE `redemptions` ADD `answer` text;--> statement-breakpoint
ALTER TABLE `redemptions` ADD `answered_at` text;--> statement-breakpoint
ALTER TABLE `redemptions` ADD `replaced_at` text;--> statement-breakpoint
CREATE INDEX `redemptions_unseen` ON `redemptions` (`user_id`) WHERE unseen;--> statement-breakpoint
CREATE INDEX `redemptions_with_address` ON `redemptions` (`ended_at`) WHERE sealed_address is not null;--> statement-breakpoint
CREATE INDEX `redemptions_reported` ON `redemptions` (`created_at`,`id`) WHERE reported_at is not null and answered_at is null;--> statement-breakpoint
ALTER TABLE `rewards` ADD `brand` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `rewards` ADD `category` text DEFAULT 'other' NOT NULL;--> statement-breakpoint
ALTER TABLE `rewards` ADD `face_cents` integer;--> statement-breakpoint
ALTER TABLE `rewards` ADD `currency` text;--> statement-breakpoint
ALTER TABLE `rewards` ADD `image_url` text;--> statement-breakpoint
ALTER TABLE `rewards` ADD `min_level` integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE `rewards` ADD `countries` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `rewards` ADD `terms` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `rewards` ADD `instructions` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `rewards` ADD `arrival` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `rewards` ADD `archived` integer DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX `ledger_other_than_challenges` ON `ledger` (`user_id`) WHERE reason != 'challenge';--> statement-breakpoint
-- Every earlier code was typed and sent at once.
UPDATE gift_codes SET sent_at = (SELECT ended_at FROM redemptions WHERE id = redemption_id);--> statement-breakpoint
UPDATE redemptions SET codes_sent = 1 WHERE id IN (SELECT redemption_id FROM gift_codes);--> statement-breakpoint
UPDATE OR IGNORE gift_codes SET fingerprint = code_fingerprint(sealed);
