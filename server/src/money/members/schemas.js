import { ACCOUNT_TYPES } from '#core/accounts';
import { ROLES } from '#core/members';
import { id, listOf, timestamp, z } from '#platform/http';

const role = z.enum(ROLES);

export const invitationSchema = z
  .object({
    id,
    account_id: id,
    account_name: z.string(),
    account_type: z.enum(ACCOUNT_TYPES),
    email: z.string(),
    role,
    invited_by_name: z.string().nullable(),
    created_at: timestamp,
    expires_at: timestamp,
  })
  .openapi('Invitation');

export const ownInvitationsSchema = listOf(
  invitationSchema.extend({
    obstacle: z.object({ code: z.string(), message: z.string() }).nullable().describe('Why it cannot be accepted yet'),
  }),
);

export const memberSchema = z
  .object({ user_id: id, email: z.string(), name: z.string().nullable().describe('Only once verified'), role })
  .openapi('Member');

export const membersSchema = listOf(memberSchema, {
  invitations: z.array(invitationSchema).describe('Those that can still be accepted'),
  officers: z
    .array(z.object({ legal_name: z.string(), email: z.string() }))
    .describe('For an admin: the trustees or directors who could be made admins'),
});

export const removalSchema = z.object({
  awaits_approval: z.boolean().describe('The member is an admin, and stays until a second admin approves'),
});
