import type { GoalsDevices } from '../../types/slots/goals';
import { notifications } from '../notifications';

export const goalsDevices: GoalsDevices = { notifications };
