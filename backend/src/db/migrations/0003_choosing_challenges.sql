CREATE TABLE `purchases` (
	`user_id` text NOT NULL,
	`client_id` text NOT NULL,
	`request_hash` text NOT NULL,
	`community_id` text,
	`cents` integer NOT NULL,
	`created_at` text NOT NULL,
	PRIMARY KEY(`user_id`, `client_id`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`community_id`) REFERENCES `communities`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `purchases_by_community` ON `purchases` (`community_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `subscriptions` (
	`user_id` text NOT NULL,
	`offer_id` text NOT NULL,
	`community_id` text,
	`cents` integer NOT NULL,
	`expires_at` text NOT NULL,
	`renews` integer NOT NULL,
	PRIMARY KEY(`user_id`, `offer_id`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`community_id`) REFERENCES `communities`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `subscriptions_by_expiry` ON `subscriptions` (`expires_at`);--> statement-breakpoint
CREATE TABLE `dismissals` (
	`user_id` text NOT NULL,
	`challenge_id` text NOT NULL,
	PRIMARY KEY(`user_id`, `challenge_id`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`challenge_id`) REFERENCES `challenges`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
ALTER TABLE `users` ADD `tier_expires_at` text;--> statement-breakpoint
ALTER TABLE `challenges` ADD `seq` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `challenges` ADD `search_text` text DEFAULT '' NOT NULL;--> statement-breakpoint
CREATE INDEX `challenges_by_seq` ON `challenges` (`seq`);--> statement-breakpoint
CREATE INDEX `challenges_by_start` ON `challenges` (`start_date`);--> statement-breakpoint
ALTER TABLE `communities` ADD `hidden` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `picks` ADD `position` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `picks` ADD `position_at` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `picks` ADD `weekdays` text DEFAULT '[1,2,3,4,5,6,7]' NOT NULL;--> statement-breakpoint
ALTER TABLE `picks` ADD `weekdays_at` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `picks` ADD `reminder` text;--> statement-breakpoint
ALTER TABLE `picks` ADD `reminder_at` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `picks` ADD `advice_from` text DEFAULT '' NOT NULL;--> statement-breakpoint
CREATE INDEX `memberships_by_expiry` ON `memberships` (`expires_at`) WHERE status = 'active' and expires_at is not null;--> statement-breakpoint
CREATE INDEX challenges_popular ON challenges (-participant_count, seq);--> statement-breakpoint
CREATE INDEX challenges_kind_popular ON challenges (kind, -participant_count, seq);--> statement-breakpoint
CREATE INDEX challenges_newest ON challenges (-seq, seq);--> statement-breakpoint
CREATE INDEX challenges_ending ON challenges (ifnull(end_date, '9999'), seq);--> statement-breakpoint
-- The words arrive already folded, so the tokenizer only splits them at spaces.
CREATE VIRTUAL TABLE challenge_search USING fts5(words, facets, content='', contentless_delete=1, detail=column, tokenize=ascii, prefix='1 2 3');--> statement-breakpoint
CREATE TRIGGER challenge_search_follows AFTER UPDATE OF search_text ON challenges BEGIN
  INSERT OR REPLACE INTO challenge_search (rowid, words, facets)
  SELECT new.seq, new.search_text, new.kind || iif(price_tier = 'free', ' free', ' paid') FROM communities WHERE id = new.community_id;
END;--> statement-breakpoint
UPDATE challenges SET seq = challenges.rowid, search_text = searchable_text(title, kind, goal, unit, communities.name)
FROM communities WHERE communities.id = community_id;--> statement-breakpoint
UPDATE picks SET position = ordered.place
FROM (SELECT rowid AS row, row_number() OVER (PARTITION BY user_id ORDER BY at) AS place FROM picks) AS ordered
WHERE ordered.row = picks.rowid;
