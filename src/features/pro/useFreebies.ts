import { z } from 'zod';
import { storedRecord } from '../../shared/storage/storedRecord';

export const useFreebies = storedRecord(
  'freebies',
  z.object({
    freeRouteUsed: z.boolean().catch(false),
    freeAlertUsed: z.boolean().catch(false),
  }),
);
