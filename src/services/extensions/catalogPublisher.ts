import { getCatalog } from '../../db/repositories/catalog';
import { getSetting, putSetting } from '../../db/repositories/settings';
import type { Session } from '../../db/session';
import type { Catalog } from '../../rules/catalog';
import { buildExtensionCatalog, EXTENSION_CATALOG } from '../../rules/extensionCatalog';
import { PINNED_ACTIVITY_IDS } from '../../rules/settings';
import type { Database } from '../../db/database';

interface CatalogSource {
  /** `getCatalog` returns the same object until an activity or a group changes. */
  catalog: Catalog;
  pinnedIds: string[];
}

async function readSource(session: Session): Promise<CatalogSource> {
  return {
    catalog: await getCatalog(session),
    pinnedIds: await getSetting(session, PINNED_ACTIVITY_IDS),
  };
}

function isSameSource(first: CatalogSource, second: CatalogSource): boolean {
  return first.catalog === second.catalog && first.pinnedIds.join() === second.pinnedIds.join();
}

/** Returns a function that stores the catalog for Swift, unless it is unchanged since its last call. */
export function createCatalogPublisher(database: Database): () => Promise<void> {
  let publishedSource: CatalogSource | undefined;
  return async function publishCatalog() {
    const source = await database.read(readSource);
    if (publishedSource && isSameSource(source, publishedSource)) {
      return;
    }
    const value = buildExtensionCatalog(source.catalog, source.pinnedIds);
    await database.writeUntracked((session, now) =>
      putSetting(session, EXTENSION_CATALOG, value, now),
    );
    publishedSource = source;
  };
}
