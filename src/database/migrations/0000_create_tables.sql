CREATE TABLE `jobs` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`kind` text NOT NULL,
	`image_hash` text NOT NULL,
	`idempotency_key` text NOT NULL,
	`status` text NOT NULL,
	`remote_id` text,
	`failure` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `jobs_kind_image` ON `jobs` (`kind`,`image_hash`);--> statement-breakpoint
CREATE TABLE `pending_blanks` (
	`mistake_id` text PRIMARY KEY NOT NULL,
	`image_hash` text NOT NULL,
	`region` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `pending_blanks_image` ON `pending_blanks` (`image_hash`);--> statement-breakpoint
CREATE TABLE `draft_sheets` (
	`id` text PRIMARY KEY NOT NULL,
	`index` integer NOT NULL,
	`mode` text NOT NULL,
	`source_hash` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`focal_length` real,
	`detected_corners` text,
	`defect` text,
	`corners` text NOT NULL,
	`rotation` integer NOT NULL,
	`dividers` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `page_sources` (
	`page_id` text PRIMARY KEY NOT NULL,
	`original_hash` text NOT NULL,
	`source_hash` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`focal_length` real,
	`detected_corners` text,
	`defect` text,
	`corners` text NOT NULL,
	`rotation` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `accounts` (
	`profile` text NOT NULL,
	`cursor` text DEFAULT '' NOT NULL,
	`last_synced_at` text
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`table` text NOT NULL,
	`id` text NOT NULL,
	PRIMARY KEY(`table`, `id`)
);
--> statement-breakpoint
CREATE TABLE `attempts` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`is_dirty` integer NOT NULL,
	`mistake_id` text NOT NULL,
	`correct` integer NOT NULL,
	`at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `attempts_mistake` ON `attempts` (`mistake_id`,`deleted`,`at`,`correct`);--> statement-breakpoint
CREATE INDEX `attempts_at` ON `attempts` (`at`);--> statement-breakpoint
CREATE TABLE `folders` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`is_dirty` integer NOT NULL,
	`created_at` text NOT NULL,
	`name` text NOT NULL,
	`subject` text
);
--> statement-breakpoint
CREATE TABLE `layouts` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`is_dirty` integer NOT NULL,
	`page_id` text NOT NULL,
	`original_hash` text NOT NULL,
	`document` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `mistakes` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`is_dirty` integer NOT NULL,
	`created_at` text NOT NULL,
	`subject` text NOT NULL,
	`source_page_id` text,
	`crop_rect` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`original_hash` text NOT NULL,
	`blank_hash` text,
	`answer_text` text,
	`note` text,
	`tag_ids` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `mistakes_subject` ON `mistakes` (`deleted`,`subject`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `mistakes_source_page` ON `mistakes` (`source_page_id`);--> statement-breakpoint
CREATE TABLE `pages` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`is_dirty` integer NOT NULL,
	`paper_id` text NOT NULL,
	`index` integer NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`status` text NOT NULL,
	`original_hash` text NOT NULL,
	`processed_hash` text,
	`thumbnail_hash` text NOT NULL,
	`spots` text DEFAULT '[]' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `pages_paper` ON `pages` (`paper_id`,`index`);--> statement-breakpoint
CREATE INDEX `pages_original` ON `pages` (`original_hash`);--> statement-breakpoint
CREATE TABLE `papers` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`is_dirty` integer NOT NULL,
	`created_at` text NOT NULL,
	`folder_id` text,
	`title` text NOT NULL,
	`subject` text NOT NULL,
	`mode` text NOT NULL,
	`page_count` integer NOT NULL,
	`library_paper_id` text
);
--> statement-breakpoint
CREATE INDEX `papers_created_at` ON `papers` (`created_at`);--> statement-breakpoint
CREATE INDEX `papers_folder` ON `papers` (`folder_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `tags` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`is_dirty` integer NOT NULL,
	`name` text NOT NULL,
	`color` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `touch_ups` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`is_dirty` integer NOT NULL,
	`target_id` text NOT NULL,
	`original_hash` text NOT NULL,
	`strokes` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `layout_requests` (
	`page_id` text PRIMARY KEY NOT NULL,
	`original_digest` text NOT NULL,
	`job_kind` text NOT NULL,
	`input_digest` text NOT NULL
);
