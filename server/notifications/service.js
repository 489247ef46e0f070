import { sql } from 'kysely';
import * as z from 'zod';
import { onePage, toPage } from '../db/paging.js';

const OLDEST_FIRST = { id: z.int() };

export async function listNotifications({ db }, { after, ...page }) {
  const own = db.selectFrom('notifications');
  const rows = await onePage(own.selectAll().where('id', '>', after), OLDEST_FIRST, page).execute();
  const latest = await own.select('id').orderBy('id', 'desc').limit(sql.lit(1)).executeTakeFirst();
  return { ...toPage(rows, OLDEST_FIRST, page), latestId: latest?.id ?? 0 };
}

export async function saveDevice({ db, actor, now }, { platform }) {
  const device = { userId: actor.id, platform, pushInterest: `user-${actor.id}`, updatedAt: now };
  // SQLite cannot upsert into a view.
  await db.deleteFrom('devices').where('platform', '=', platform).execute();
  await db.insertInto('devices').values(device).execute();
  return device;
}
