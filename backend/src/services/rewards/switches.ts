import { eq } from 'drizzle-orm';

import { param, prepared } from '../../db/prepared.ts';
import { switches } from '../../models/programme.ts';
import type { Context } from '../context.ts';

type Switch = (typeof switches.$inferSelect)['name'];

const switchNamed = prepared((db) =>
  db
    .select()
    .from(switches)
    .where(eq(switches.name, param('name')))
    .prepare(),
);

export function isOn({ db }: Context, name: Switch): boolean {
  return switchNamed(db).get({ name }) !== undefined;
}

export function setSwitch({ db }: Context, name: Switch, on: boolean): void {
  if (on) db.insert(switches).values({ name }).onConflictDoNothing().run();
  else db.delete(switches).where(eq(switches.name, name)).run();
}
