import type { GoalsDevices } from '../../types/slots/goals';

export const goalsDevices: GoalsDevices = {};
