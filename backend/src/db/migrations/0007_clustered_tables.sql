-- Each is read and written by its key alone, so keeping the rows in the key's own tree halves the pages touched.
-- Drizzle's models can't say WITHOUT ROWID: a later rebuild of one of these must add it by hand.
CREATE TABLE `new_daily_totals` (
	`user_id` text NOT NULL,
	`date` text NOT NULL,
	`track` text NOT NULL,
	`health` real NOT NULL,
	`logged` real NOT NULL,
	`meals` text NOT NULL,
	PRIMARY KEY(`user_id`, `date`, `track`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
) WITHOUT ROWID;--> statement-breakpoint
INSERT INTO `new_daily_totals` SELECT * FROM `daily_totals`;--> statement-breakpoint
DROP TABLE `daily_totals`;--> statement-breakpoint
ALTER TABLE `new_daily_totals` RENAME TO `daily_totals`;--> statement-breakpoint
CREATE TABLE `new_daily_progress` (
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
) WITHOUT ROWID;--> statement-breakpoint
INSERT INTO `new_daily_progress` SELECT * FROM `daily_progress`;--> statement-breakpoint
DROP TABLE `daily_progress`;--> statement-breakpoint
ALTER TABLE `new_daily_progress` RENAME TO `daily_progress`;--> statement-breakpoint
CREATE TABLE `new_active_days` (
	`user_id` text NOT NULL,
	`date` text NOT NULL,
	`xp` integer NOT NULL,
	`coins` integer NOT NULL,
	`streak_current` integer NOT NULL,
	`streak_best` integer NOT NULL,
	`last_frozen_date` text,
	PRIMARY KEY(`user_id`, `date`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
) WITHOUT ROWID;--> statement-breakpoint
INSERT INTO `new_active_days` SELECT * FROM `active_days`;--> statement-breakpoint
DROP TABLE `active_days`;--> statement-breakpoint
ALTER TABLE `new_active_days` RENAME TO `active_days`;--> statement-breakpoint
CREATE TABLE `new_scores` (
	`community_id` text NOT NULL,
	`board` text NOT NULL,
	`user_id` text NOT NULL,
	`xp` integer NOT NULL,
	`reached` integer NOT NULL,
	PRIMARY KEY(`user_id`, `community_id`, `board`),
	FOREIGN KEY (`community_id`) REFERENCES `communities`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
) WITHOUT ROWID;--> statement-breakpoint
INSERT INTO `new_scores` SELECT * FROM `scores`;--> statement-breakpoint
DROP TABLE `scores`;--> statement-breakpoint
ALTER TABLE `new_scores` RENAME TO `scores`;--> statement-breakpoint
CREATE INDEX `scores_by_rank` ON `scores` (`community_id`,`board`,"xp" desc,`reached`);
