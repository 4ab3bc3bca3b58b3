-- The catalog's pages are cached until this number changes. A batch's lots are made as it becomes active.
INSERT INTO counters VALUES ('catalog', 0);--> statement-breakpoint
CREATE TRIGGER catalog_after_insert_on_rewards AFTER INSERT ON rewards BEGIN
  UPDATE counters SET value = value + 1 WHERE name = 'catalog';
END;--> statement-breakpoint
CREATE TRIGGER catalog_after_update_on_rewards AFTER UPDATE ON rewards BEGIN
  UPDATE counters SET value = value + 1 WHERE name = 'catalog';
END;--> statement-breakpoint
CREATE TRIGGER catalog_after_update_on_code_batches AFTER UPDATE ON code_batches BEGIN
  UPDATE counters SET value = value + 1 WHERE name = 'catalog';
END;--> statement-breakpoint
CREATE TRIGGER catalog_after_update_on_code_lots AFTER UPDATE ON code_lots BEGIN
  UPDATE counters SET value = value + 1 WHERE name = 'catalog';
END;
