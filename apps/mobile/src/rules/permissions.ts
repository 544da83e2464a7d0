import type { Conversation, Member } from '@baton/contracts';

export type Permission = Member['permissions'][number];

/** The server sends each member's permissions, so the role table exists only there. */
export function hasPermission(member: Member, permission: Permission): boolean {
  return member.permissions.includes(permission);
}

export function isAssignedToColleague(conversation: Conversation, member: Member): boolean {
  return conversation.assignee_id !== null && conversation.assignee_id !== member.id;
}

export function canReviewDraft(member: Member, conversation: Conversation): boolean {
  return !isAssignedToColleague(conversation, member) || hasPermission(member, 'review_any_draft');
}

export function canDeleteNoteOrTask(member: Member, authorId: string): boolean {
  return authorId === member.id || hasPermission(member, 'delete_any_note_or_task');
}
