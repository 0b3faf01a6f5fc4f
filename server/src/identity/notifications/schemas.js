import { id, timestamp, z } from '#platform/http';

export const notificationSchema = z
  .object({
    id,
    account_id: id.nullable(),
    kind: z.string(),
    title: z.string(),
    body: z.string(),
    link: z.string().nullable(),
    created_at: timestamp,
    read_at: timestamp.nullable(),
    shown_at: timestamp.nullable(),
  })
  .openapi('Notification');
