import { savePlace } from '../../src/services/places';

export async function addPlace(services, name, activityId, fields = {}) {
  const draft = { name, activityId, pin: { lat: 51.5, lng: -0.1 }, ...fields };
  return (await savePlace(services, draft)).result;
}
