import { z } from 'zod';

import { downloadSchema, outputSchema } from '../../domain/designs/cachedImage';
import { designSchema } from '../../domain/designs/design';
import { draftSchema } from '../../domain/designs/draft';
import { pinnedStatusSchema } from '../../domain/designs/quickStatus';
import { sentFileSchema } from '../../domain/designs/sentFile';
import { defineRecordType } from '../storage/recordType';

// One record per design ID.
export const designRecordType = defineRecordType('design', designSchema);

// One record per device.
export const draftRecordType = defineRecordType('draft', draftSchema);
export const pinnedStatusesRecordType = defineRecordType(
  'pinnedStatuses',
  z.array(pinnedStatusSchema),
);
export const outputsRecordType = defineRecordType('outputs', z.array(outputSchema));
export const downloadsRecordType = defineRecordType('downloads', z.array(downloadSchema));
export const sentFilesRecordType = defineRecordType('sentFiles', z.array(sentFileSchema));
