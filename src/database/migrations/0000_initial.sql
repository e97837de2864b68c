CREATE TABLE `activity_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`student_id` text NOT NULL,
	`subject_id` text NOT NULL,
	`date` text NOT NULL,
	`duration_minutes` integer NOT NULL,
	`note` text,
	`source` text NOT NULL,
	`is_away` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`student_id`) REFERENCES `students`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`subject_id`) REFERENCES `subjects`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "date_format" CHECK("activity_logs"."date" IS date("activity_logs"."date", '+0 days')),
	CONSTRAINT "duration_minutes_range" CHECK(typeof("activity_logs"."duration_minutes") IN ('integer', 'null') AND "activity_logs"."duration_minutes" BETWEEN 1 AND 720),
	CONSTRAINT "note_length" CHECK(length("activity_logs"."note") BETWEEN 1 AND 500),
	CONSTRAINT "source_enum" CHECK("activity_logs"."source" IN ('manual', 'schedule'))
);
--> statement-breakpoint
CREATE INDEX `activity_logs_daily_totals` ON `activity_logs` (`student_id`,`date`,`duration_minutes`);--> statement-breakpoint
CREATE INDEX `activity_logs_subject_totals` ON `activity_logs` (`student_id`,`subject_id`,`date`,`is_away`,`duration_minutes`);--> statement-breakpoint
CREATE INDEX `activity_logs_keyset` ON `activity_logs` (`date`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `activity_logs_subject` ON `activity_logs` (`subject_id`,`date`);--> statement-breakpoint
CREATE TABLE `days_off` (
	`id` text PRIMARY KEY NOT NULL,
	`school_year_id` text NOT NULL,
	`student_id` text,
	`name` text,
	`start_date` text NOT NULL,
	`end_date` text NOT NULL,
	FOREIGN KEY (`school_year_id`) REFERENCES `school_years`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`student_id`) REFERENCES `students`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "name_length" CHECK(length("days_off"."name") BETWEEN 1 AND 60),
	CONSTRAINT "start_date_format" CHECK("days_off"."start_date" IS date("days_off"."start_date", '+0 days')),
	CONSTRAINT "end_date_format" CHECK("days_off"."end_date" IS date("days_off"."end_date", '+0 days')),
	CONSTRAINT "date_order" CHECK("days_off"."end_date" >= "days_off"."start_date")
);
--> statement-breakpoint
CREATE INDEX `days_off_school_year` ON `days_off` (`school_year_id`);--> statement-breakpoint
CREATE TABLE `goals` (
	`id` text PRIMARY KEY NOT NULL,
	`school_year_id` text NOT NULL,
	`student_id` text,
	`type_id` text,
	`is_home_only` integer NOT NULL,
	`target_minutes` integer NOT NULL,
	FOREIGN KEY (`school_year_id`) REFERENCES `school_years`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`student_id`) REFERENCES `students`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`type_id`) REFERENCES `subject_types`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "target_minutes_range" CHECK(typeof("goals"."target_minutes") IN ('integer', 'null') AND "goals"."target_minutes" BETWEEN 0 AND 600000),
	CONSTRAINT "home_goal_has_type" CHECK("goals"."is_home_only" = 0 OR "goals"."type_id" IS NOT NULL)
);
--> statement-breakpoint
CREATE TABLE `quarters` (
	`school_year_id` text NOT NULL,
	`quarter_number` integer NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text NOT NULL,
	PRIMARY KEY(`school_year_id`, `quarter_number`),
	FOREIGN KEY (`school_year_id`) REFERENCES `school_years`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "quarter_number_range" CHECK(typeof("quarters"."quarter_number") IN ('integer', 'null') AND "quarters"."quarter_number" BETWEEN 1 AND 4),
	CONSTRAINT "start_date_format" CHECK("quarters"."start_date" IS date("quarters"."start_date", '+0 days')),
	CONSTRAINT "end_date_format" CHECK("quarters"."end_date" IS date("quarters"."end_date", '+0 days')),
	CONSTRAINT "date_order" CHECK("quarters"."end_date" >= "quarters"."start_date")
);
--> statement-breakpoint
CREATE TABLE `schedule_items` (
	`id` text PRIMARY KEY NOT NULL,
	`student_id` text NOT NULL,
	`weekday` integer NOT NULL,
	`subject_id` text NOT NULL,
	`duration_minutes` integer NOT NULL,
	`sort_order` integer NOT NULL,
	`is_away` integer NOT NULL,
	FOREIGN KEY (`student_id`) REFERENCES `students`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`subject_id`) REFERENCES `subjects`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "weekday_range" CHECK(typeof("schedule_items"."weekday") IN ('integer', 'null') AND "schedule_items"."weekday" BETWEEN 1 AND 7),
	CONSTRAINT "duration_minutes_range" CHECK(typeof("schedule_items"."duration_minutes") IN ('integer', 'null') AND "schedule_items"."duration_minutes" BETWEEN 1 AND 720)
);
--> statement-breakpoint
CREATE INDEX `schedule_items_student` ON `schedule_items` (`student_id`,`weekday`,`sort_order`);--> statement-breakpoint
CREATE TABLE `school_day_goals` (
	`id` text PRIMARY KEY NOT NULL,
	`school_year_id` text NOT NULL,
	`student_id` text,
	`target_days` integer NOT NULL,
	FOREIGN KEY (`school_year_id`) REFERENCES `school_years`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`student_id`) REFERENCES `students`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "target_days_range" CHECK(typeof("school_day_goals"."target_days") IN ('integer', 'null') AND "school_day_goals"."target_days" BETWEEN 0 AND 1000)
);
--> statement-breakpoint
CREATE TABLE `school_years` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text NOT NULL,
	`is_active` integer NOT NULL,
	`minimum_day_minutes` integer,
	`is_promotion_pending` integer NOT NULL,
	CONSTRAINT "name_length" CHECK(length("school_years"."name") BETWEEN 1 AND 60),
	CONSTRAINT "start_date_format" CHECK("school_years"."start_date" IS date("school_years"."start_date", '+0 days')),
	CONSTRAINT "end_date_format" CHECK("school_years"."end_date" IS date("school_years"."end_date", '+0 days')),
	CONSTRAINT "date_order" CHECK("school_years"."end_date" >= "school_years"."start_date"),
	CONSTRAINT "multiple_days" CHECK("school_years"."end_date" <> "school_years"."start_date"),
	CONSTRAINT "minimum_day_minutes_range" CHECK(typeof("school_years"."minimum_day_minutes") IN ('integer', 'null') AND "school_years"."minimum_day_minutes" BETWEEN 1 AND 1440)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `school_years_single_active` ON `school_years` (`is_active`) WHERE is_active = 1;--> statement-breakpoint
CREATE TABLE `student_grades` (
	`student_id` text NOT NULL,
	`school_year_id` text NOT NULL,
	`grade_level` text NOT NULL,
	PRIMARY KEY(`student_id`, `school_year_id`),
	FOREIGN KEY (`student_id`) REFERENCES `students`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`school_year_id`) REFERENCES `school_years`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "grade_level_enum" CHECK("student_grades"."grade_level" IN ('Pre-K', 'K', '1', '2', '3', '4', '5', '6', '7', '8', '9', '10', '11', '12', 'Other'))
);
--> statement-breakpoint
CREATE TABLE `students` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`grade_level` text NOT NULL,
	`created_at` text NOT NULL,
	`is_archived` integer NOT NULL,
	CONSTRAINT "name_length" CHECK(length("students"."name") BETWEEN 1 AND 60),
	CONSTRAINT "grade_level_enum" CHECK("students"."grade_level" IN ('Pre-K', 'K', '1', '2', '3', '4', '5', '6', '7', '8', '9', '10', '11', '12', 'Other'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `students_name_unique` ON `students` (`name`);--> statement-breakpoint
CREATE TABLE `subject_types` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`sort_order` integer NOT NULL,
	CONSTRAINT "name_length" CHECK(length("subject_types"."name") BETWEEN 1 AND 60)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `subject_types_name_unique` ON `subject_types` (`name`);--> statement-breakpoint
CREATE TABLE `subjects` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`type_id` text NOT NULL,
	`color` text NOT NULL,
	`is_archived` integer NOT NULL,
	FOREIGN KEY (`type_id`) REFERENCES `subject_types`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "name_length" CHECK(length("subjects"."name") BETWEEN 1 AND 60)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `subjects_type_name` ON `subjects` (`type_id`,`name`);--> statement-breakpoint
-- The remaining statements are not generated. NULLs never collide in a unique index, hence COALESCE.
CREATE UNIQUE INDEX `goals_scope` ON `goals` (`school_year_id`, COALESCE(`student_id`, ''), COALESCE(`type_id`, ''), `is_home_only`);--> statement-breakpoint
CREATE UNIQUE INDEX `school_day_goals_scope` ON `school_day_goals` (`school_year_id`, COALESCE(`student_id`, ''));--> statement-breakpoint
INSERT INTO `subject_types` (`id`, `name`, `sort_order`) VALUES
	('6f1d2c4e-8a3b-4c57-9e01-5b7a9d3f2c10', 'Core', 0),
	('b84e7a19-2d6c-4f83-a5b2-0c9e4d71f620', 'Elective', 1);
