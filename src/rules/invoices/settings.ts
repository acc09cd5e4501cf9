import * as v from 'valibot';
import type { PaperFormat } from '../../constants/invoices';
import { getLocale } from '../locale';
import type { SettingDefinition } from '../settings';
import { senderProfileSchema, type SenderProfile } from './draft';

const LETTER_REGION_PATTERN = /-(US|CA|MX|PH|CL|CO)\b/;

export const SENDER_PROFILE: SettingDefinition<SenderProfile> = {
  key: 'senderProfile',
  scope: 'synced',
  schema: senderProfileSchema,
  defaultValue: { senderName: '', senderDetails: '', paymentTerms: '', dueDayCount: 30 },
};

export const PAPER_FORMAT: SettingDefinition<PaperFormat> = {
  key: 'paperFormat',
  scope: 'synced',
  schema: v.picklist(['A4', 'Letter']),
  get defaultValue() {
    return LETTER_REGION_PATTERN.test(getLocale()) ? 'Letter' : 'A4';
  },
};
