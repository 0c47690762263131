-- A device database in format 1, with a row in every table. Never edit it.
BEGIN TRANSACTION;
CREATE TABLE `accounts` (
	`profile` text NOT NULL,
	`cursor` text DEFAULT '' NOT NULL,
	`last_synced_at` text
);
INSERT INTO "accounts" VALUES('{"id":"00000000-0000-4000-8000-000000000010","phone":null,"email":"lin@example.com","createdAt":"2027-01-05T08:30:00.000Z","vipUntil":null,"vipPlan":null,"inTrial":false,"storageUsedBytes":1024,"storageLimitBytes":5368709120}','','2027-01-05T08:30:00.000Z');
CREATE TABLE `attempts` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`is_dirty` integer NOT NULL,
	`mistake_id` text NOT NULL,
	`correct` integer NOT NULL,
	`at` text NOT NULL
);
INSERT INTO "attempts" VALUES('00000000-0000-4000-8000-000000000007','2027-01-05T08:30:00.000Z',0,0,'00000000-0000-4000-8000-000000000006',1,'2027-01-05T08:30:00.000Z');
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
INSERT INTO "draft_sheets" VALUES('00000000-0000-4000-8000-000000000009',0,'notes','cd0aa9856147b6c5b4ff2b7dfee5da20aa38253099ef1b4a64aced233c9afe29',3024,4032,0.75,'[{"x":0.1,"y":0.1},{"x":0.9,"y":0.1},{"x":0.9,"y":0.9},{"x":0.1,"y":0.9}]','dark','[{"x":0.1,"y":0.1},{"x":0.9,"y":0.1},{"x":0.9,"y":0.9},{"x":0.1,"y":0.9}]',90,'[0.5]');
CREATE TABLE `folders` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`is_dirty` integer NOT NULL,
	`created_at` text NOT NULL,
	`name` text NOT NULL,
	`subject` text
);
INSERT INTO "folders" VALUES('00000000-0000-4000-8000-000000000001','2027-01-05T08:30:00.000Z',0,0,'2027-01-05T08:30:00.000Z','期中考试','math');
CREATE TABLE `jobs` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`kind` text NOT NULL,
	`image_hash` text NOT NULL,
	`idempotency_key` text NOT NULL,
	`status` text NOT NULL,
	`remote_id` text,
	`failure` text
);
INSERT INTO "jobs" VALUES(1,'erase','18ac3e7343f016890c510e93f935261169d9e3f565436429830faf0934f4f8e4','00000000-0000-4000-8000-000000000008','pending',NULL,NULL);
CREATE TABLE `layout_requests` (
	`page_id` text PRIMARY KEY NOT NULL,
	`original_digest` text NOT NULL,
	`job_kind` text NOT NULL,
	`input_digest` text NOT NULL
);
INSERT INTO "layout_requests" VALUES('00000000-0000-4000-8000-000000000004','18ac3e7343f016890c510e93f935261169d9e3f565436429830faf0934f4f8e4','eraseAndOcrWord','18ac3e7343f016890c510e93f935261169d9e3f565436429830faf0934f4f8e4');
CREATE TABLE `layouts` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`is_dirty` integer NOT NULL,
	`page_id` text NOT NULL,
	`original_hash` text NOT NULL,
	`document` text NOT NULL
);
INSERT INTO "layouts" VALUES('00000000-0000-4000-8000-000000000003','2027-01-05T08:30:00.000Z',0,0,'00000000-0000-4000-8000-000000000003','ca978112ca1bbdcafac231b39a23dc4da786eff8147c4e72b9807785afee48bb','{"width":595.0,"height":842.0,"margins":{"left":60.0,"top":60.0,"right":60.0,"bottom":60.0,"header":30.0,"footer":30.0},"bodyFontSize":16.0,"header":[],"sections":[{"columns":[{"width":475.0,"gapAfter":0.0,"blocks":[{"kind":"paragraph","id":"d2af213d7486","runs":[{"kind":"text","text":"Physics Unit 2: Motion and Speed","bold":true,"italic":false,"underline":false,"script":null,"color":null}],"fontSize":24.0,"lineHeight":32.0,"characterSpacing":0.0,"headingLevel":1,"alignment":"center","spaceBefore":0.0,"leftIndent":0.0,"rightIndent":0.0,"firstLineIndent":0.0,"tabStops":[]}]}]}],"footer":[],"decorations":[]}');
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
INSERT INTO "mistakes" VALUES('00000000-0000-4000-8000-000000000006','2027-01-05T08:30:00.000Z',0,0,'2027-01-05T08:30:00.000Z','math','00000000-0000-4000-8000-000000000004','{"x":0.1,"y":0.5,"width":0.8,"height":0.2}',1697,600,'252f10c83610ebca1a059c0bae8255eba2f95be4d1d7bcfa89d7248a82d9f111',NULL,'75°','Use angle C','["00000000-0000-4000-8000-000000000005"]');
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
INSERT INTO "page_sources" VALUES('00000000-0000-4000-8000-000000000003','ca978112ca1bbdcafac231b39a23dc4da786eff8147c4e72b9807785afee48bb','aaa9402664f1a41f40ebbc52c9993eb66aeb366602958fdfaa283b71e64db123',3024,4032,0.75,'[{"x":0.1,"y":0.1},{"x":0.9,"y":0.1},{"x":0.9,"y":0.9},{"x":0.1,"y":0.9}]',NULL,'[{"x":0.1,"y":0.1},{"x":0.9,"y":0.1},{"x":0.9,"y":0.9},{"x":0.1,"y":0.9}]',90);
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
INSERT INTO "pages" VALUES('00000000-0000-4000-8000-000000000003','2027-01-05T08:30:00.000Z',0,0,'00000000-0000-4000-8000-000000000002',0,2121,3000,'done','ca978112ca1bbdcafac231b39a23dc4da786eff8147c4e72b9807785afee48bb','3e23e8160039594a33894f6564e1b1348bbd7a0088d42c4acb73eeaed59c009d','2e7d2c03a9507ae265ecf5b5356885a53393a2029d241394997265a1a25aefc6','[{"x":0.1,"y":0.5,"width":0.8,"height":0.2}]');
INSERT INTO "pages" VALUES('00000000-0000-4000-8000-000000000004','2027-01-05T08:30:00.000Z',0,1,'00000000-0000-4000-8000-000000000002',1,2121,3000,'pending','18ac3e7343f016890c510e93f935261169d9e3f565436429830faf0934f4f8e4',NULL,'3f79bb7b435b05321651daefd374cdc681dc06faa65e374e38337b88ca046dea','[]');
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
INSERT INTO "papers" VALUES('00000000-0000-4000-8000-000000000002','2027-01-05T08:30:00.000Z',0,0,'2027-01-05T08:30:00.000Z','00000000-0000-4000-8000-000000000001','七年级 Math','math','erase',2,NULL);
CREATE TABLE `pending_blanks` (
	`mistake_id` text PRIMARY KEY NOT NULL,
	`image_hash` text NOT NULL,
	`region` text NOT NULL
);
INSERT INTO "pending_blanks" VALUES('00000000-0000-4000-8000-000000000006','18ac3e7343f016890c510e93f935261169d9e3f565436429830faf0934f4f8e4','{"x":0.1,"y":0.5,"width":0.8,"height":0.2}');
CREATE TABLE `tags` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`is_dirty` integer NOT NULL,
	`name` text NOT NULL,
	`color` text NOT NULL
);
INSERT INTO "tags" VALUES('00000000-0000-4000-8000-000000000005','2027-01-05T08:30:00.000Z',0,0,'Careless','#2447c5');
CREATE TABLE `tombstones` (
	`table` text NOT NULL,
	`id` text NOT NULL,
	PRIMARY KEY(`table`, `id`)
);
INSERT INTO "tombstones" VALUES('papers','00000000-0000-4000-8000-000000000011');
CREATE TABLE `touch_ups` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`is_dirty` integer NOT NULL,
	`target_id` text NOT NULL,
	`original_hash` text NOT NULL,
	`strokes` text NOT NULL
);
INSERT INTO "touch_ups" VALUES('00000000-0000-4000-8000-000000000003','2027-01-05T08:30:00.000Z',0,0,'00000000-0000-4000-8000-000000000003','ca978112ca1bbdcafac231b39a23dc4da786eff8147c4e72b9807785afee48bb','[{"tool":"erase","width":0.02,"points":[{"x":0.25,"y":0.5}]}]');
CREATE UNIQUE INDEX `jobs_kind_image` ON `jobs` (`kind`,`image_hash`);
CREATE INDEX `pending_blanks_image` ON `pending_blanks` (`image_hash`);
CREATE INDEX `attempts_mistake` ON `attempts` (`mistake_id`,`deleted`,`at`,`correct`);
CREATE INDEX `attempts_at` ON `attempts` (`at`);
CREATE INDEX `mistakes_subject` ON `mistakes` (`deleted`,`subject`,`created_at`,`id`);
CREATE INDEX `mistakes_source_page` ON `mistakes` (`source_page_id`);
CREATE INDEX `pages_paper` ON `pages` (`paper_id`,`index`);
CREATE INDEX `pages_original` ON `pages` (`original_hash`);
CREATE INDEX `papers_created_at` ON `papers` (`created_at`);
CREATE INDEX `papers_folder` ON `papers` (`folder_id`,`created_at`);
DELETE FROM "sqlite_sequence";
INSERT INTO "sqlite_sequence" VALUES('jobs',1);
COMMIT;
PRAGMA user_version = 1;
