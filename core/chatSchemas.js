import * as z from 'zod';
import { MEMBERS_MAX, nameField } from './family.js';
import { idField } from './fields.js';

// Separate from chat.js, which the tab bar imports, so that zod is not evaluated at launch.

export const groupNameSchema = z.object({ name: nameField });
export const groupMembersField = z.array(idField).min(1, 'chatNeedsMembers').max(MEMBERS_MAX);
export const newGroupSchema = groupNameSchema.extend({ memberIds: groupMembersField });
