import type { Favourite } from '@halto/contract';
import { bigint, json, pgTable } from 'drizzle-orm/pg-core';
import { ownerId } from '../../db/tables';

/** One row holds a whole list, so that one statement checks the revision and replaces it. */
export const favouriteLists = pgTable('favourite_lists', {
  userId: ownerId().primaryKey(),
  revision: bigint({ mode: 'number' }).notNull(),
  // Unlike jsonb, json takes any text, such as a label that ends in half an emoji.
  favourites: json().$type<Favourite[]>().notNull(),
});
