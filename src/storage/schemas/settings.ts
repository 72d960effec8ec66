import * as v from 'valibot';
import { DEFAULT_SETTINGS, type Settings } from '../../chemistry/settings';
import { isVolumeValid } from '../../chemistry/volume';
import { timestampSchema } from './common';

export const sanitizerSchema = v.picklist(['chlorine', 'bromine']);

export const settingsSchema: v.GenericSchema<unknown, Settings> = v.object({
  volume: v.pipe(v.number(), v.check(isVolumeValid)),
  volumeUnit: v.picklist(['gal', 'L']),
  tempUnit: v.picklist(['F', 'C']),
  doseFormat: v.picklist(['liquid', 'granular']),
  surface: v.picklist(['basic', 'pro']),
  sanitizer: sanitizerSchema,
  chlorineStrength: v.picklist([6, 7.5, 8.25, 10, 12.5]),
  acidStrength: v.picklist([14.5, 31.45]),
  fcSampleMl: v.picklist([10, 25]),
  updatedAt: timestampSchema,
  calciumStrength: v.optional(v.picklist([77, 94]), DEFAULT_SETTINGS.calciumStrength),
  bromineKit: v.optional(v.picklist(['k2006', 'k2106']), DEFAULT_SETTINGS.bromineKit),
  dichlorPhase: v.optional(v.picklist(['off', 'dichlor', 'liquid']), DEFAULT_SETTINGS.dichlorPhase),
  isCombinedChlorineTested: v.optional(v.boolean(), DEFAULT_SETTINGS.isCombinedChlorineTested),
});
