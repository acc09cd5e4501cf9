import { upsertRecords } from '../../src/db/repositories/records';
import { ProRequiredError } from '../../src/rules/errors';
import { FREE_ENTITLEMENT } from '../../src/rules/pro';
import { deleteActivity } from '../../src/services/activities/lifecycle';
import { saveEntitlement } from '../../src/services/entitlement';
import { loadPlaces, savePlace } from '../../src/services/places';
import { startRegionWorker } from '../../src/services/regionWorker';
import { registerCleanup } from '../harness/cleanup';
import { addPlace } from '../harness/places';
import { addActivity, grantPro, listLiveRecords, openTestServices } from '../harness/services';

let services, regionMonitor, workId, placeId;

beforeEach(async () => {
  services = await openTestServices();
  regionMonitor = services.devices.regionMonitor;
  regionMonitor.setStatus({ permission: 'always' });
  await grantPro(services);
  workId = await addActivity(services, 'Work');
  placeId = await addPlace(services, 'Office', workId);
  registerCleanup(startRegionWorker(services));
});

/** Returns the monitored regions once the worker's pending updates have run. */
async function getSettledRegions() {
  await new Promise(setImmediate);
  return regionMonitor.getRegions();
}

async function listPauseReasons() {
  return (await loadPlaces(services)).places.map(place => place.pauseReason);
}

/** Stores copies of the first place as sync does, without the checks of `savePlace`. */
async function insertPlaceCopies(copyCount) {
  const [place] = await listLiveRecords(services, 'place');
  const copies = Array.from({ length: copyCount }, (_, index) => ({
    ...place,
    id: `copy-${index}`,
  }));
  await services.database.write(session => upsertRecords(session, 'place', copies));
}

describe('savePlace', () => {
  test.each([99, 1001, NaN])('rejects a radius of %d', async radiusM => {
    await expect(savePlace(services, { radiusM }, placeId)).rejects.toThrow('100 to 1000 metres');
  });

  test('rejects a 21st place', async () => {
    await insertPlaceCopies(19);

    await expect(addPlace(services, 'Gym', workId)).rejects.toThrow('at most 20 places');
  });

  test('requires Pro', async () => {
    await saveEntitlement(services, FREE_ENTITLEMENT);

    await expect(addPlace(services, 'Gym', workId)).rejects.toThrow(ProRequiredError);
  });
});

describe('the region worker', () => {
  test('registers the stored places at launch', async () => {
    expect(await getSettledRegions()).toEqual([
      { id: placeId, lat: 51.5, lng: -0.1, radiusM: 200 },
    ]);
  });

  test('registers an edited radius', async () => {
    await savePlace(services, { radiusM: 500 }, placeId);

    expect(await getSettledRegions()).toMatchObject([{ radiusM: 500 }]);
  });

  test('does not register again after an unrelated write', async () => {
    const regions = await getSettledRegions();

    await addActivity(services, 'Reading');

    expect(await getSettledRegions()).toBe(regions);
  });

  test('stops monitoring a place whose activity is deleted', async () => {
    await deleteActivity(services, workId, 'keepEntries');

    expect(await getSettledRegions()).toEqual([]);
  });

  test.each([
    [{ permission: 'denied' }, 'permissionNotAlways'],
    [{ isPrecise: false }, 'imprecise'],
    [{ isAvailable: false }, 'unavailable'],
  ])('pauses monitoring with the status %j', async (status, expectedReason) => {
    regionMonitor.setStatus(status);

    expect(await listPauseReasons()).toEqual([expectedReason]);
    expect(await getSettledRegions()).toEqual([]);
  });

  test('after Pro has ended, monitors a place only until its timer stops', async () => {
    await getSettledRegions();
    await regionMonitor.replayEvents(services.database, [{ type: 'enter', placeId }]);
    await saveEntitlement(services, FREE_ENTITLEMENT);
    expect(await getSettledRegions()).toHaveLength(1);

    await regionMonitor.replayEvents(services.database, [{ type: 'exit', placeId }]);

    expect(await getSettledRegions()).toEqual([]);
  });

  test('pauses the places that sync adds beyond the limit', async () => {
    await insertPlaceCopies(20);

    expect((await listPauseReasons()).slice(19)).toEqual([null, 'overLimit']);
    expect(await getSettledRegions()).toHaveLength(20);
  });

  test('retries a region that iOS refused when the app returns to the foreground', async () => {
    await getSettledRegions();
    regionMonitor.setStatus({ failedPlaceIds: [placeId] });
    await getSettledRegions();
    expect(await listPauseReasons()).toEqual(['monitoringFailed']);

    services.database.announceChange('foreground');
    await getSettledRegions();

    expect(await listPauseReasons()).toEqual([null]);
  });
});
