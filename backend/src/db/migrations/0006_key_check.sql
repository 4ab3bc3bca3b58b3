CREATE TABLE `key_check` (
	`sealed` blob NOT NULL
);
--> statement-breakpoint
CREATE INDEX `code_batches_by_state` ON `code_batches` (`state`);--> statement-breakpoint
INSERT INTO `key_check` VALUES (seal('key check'));
