import type { Lead, Member } from '@baton/contracts';

import { hasPermission } from './permissions';

export type LeadStage = Lead['stage'];

export const LEAD_STAGES: LeadStage[] = ['new', 'contacted', 'qualified', 'won', 'lost'];

export function isClosedStage(stage: LeadStage): stage is 'won' | 'lost' {
  return stage === 'won' || stage === 'lost';
}

export function canEditLead(member: Member, lead: Lead): boolean {
  return hasPermission(member, 'manage_leads') && !isClosedStage(lead.stage);
}
