CREATE TABLE `taker_zones` (
	`challenge_id` text NOT NULL,
	`zone` text NOT NULL,
	PRIMARY KEY(`challenge_id`, `zone`),
	FOREIGN KEY (`challenge_id`) REFERENCES `challenges`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
INSERT INTO taker_zones SELECT DISTINCT challenge_id, timezone FROM picks JOIN users ON users.id = user_id;--> statement-breakpoint
CREATE TRIGGER taker_zones_after_insert_on_picks AFTER INSERT ON picks BEGIN
  INSERT INTO taker_zones SELECT new.challenge_id, timezone FROM users WHERE id = new.user_id ON CONFLICT DO NOTHING;
END;--> statement-breakpoint
CREATE TRIGGER taker_zones_after_update_on_users AFTER UPDATE OF timezone ON users BEGIN
  INSERT INTO taker_zones SELECT challenge_id, new.timezone FROM picks WHERE user_id = new.id ON CONFLICT DO NOTHING;
END;
