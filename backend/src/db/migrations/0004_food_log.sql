CREATE TABLE `model_uses` (
	`user_id` text NOT NULL,
	`date` text NOT NULL,
	`purpose` text NOT NULL,
	`used` integer NOT NULL,
	PRIMARY KEY(`user_id`, `date`, `purpose`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `products` (
	`gtin` text PRIMARY KEY NOT NULL,
	`code` text NOT NULL,
	`name` text NOT NULL,
	`kcal_per100g` real NOT NULL,
	`protein_per100g` real NOT NULL,
	`carbs_per100g` real NOT NULL,
	`fat_per100g` real NOT NULL,
	`added_by` text NOT NULL,
	FOREIGN KEY (`added_by`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
ALTER TABLE `users` ADD `model_notice_read` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `food_entries` ADD `deleted` integer DEFAULT false NOT NULL;