import { PlaceMap, Slider } from '../harness/placeViews';

export const automationTestViews = { PlaceMap, Slider };
