import type { Customer, Lead } from '@baton/contracts';
import { type NavigationAction, StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createLead, deleteLead, updateLead } from '../api/leads';
import { CONTACT_INPUTS } from '../customers/contactInputs';
import { CustomerField } from '../customers/CustomerField';
import { LEAD_STAGES } from '../rules/leadStages';
import { MAX_NAME_LENGTH } from '../rules/limits';
import { validateOptionalEmail, validateText } from '../session/formFields';
import { FormLayout } from '../session/FormLayout';
import { MemberField } from '../session/MemberField';
import { useMembership, useSession } from '../session/sessionContext';
import { useIdempotentRequest } from '../session/useIdempotentRequest';
import { useRowDeletion } from '../session/useRowDeletion';
import { mergeRows } from '../state/store';
import { ChipField } from '../ui/FieldGroup';
import { FormTextField } from '../ui/FormTextField';
import { Notice } from '../ui/Notice';
import { buildLeadValues, buildNewLeadValues, type LeadValues } from './leadValues';
import { useCustomerLeads } from './useCustomerLeads';

const LEAD_SOURCES: Lead['source'][] = ['whatsapp', 'web', 'manual'];
const CLOSE_EDITOR_AND_LEAD = StackActions.pop(2);

interface LeadFormProps {
  /** Omitted for a new lead. */
  lead?: Lead;
  /** Fills in a new lead. */
  customer?: Customer;
}

export function LeadForm({ lead, customer }: LeadFormProps): ReactNode {
  const { t } = useTranslation();
  const { api, store } = useSession();
  const membership = useMembership();
  const createLeadOnce = useIdempotentRequest(createLead);
  const confirmDeletion = useRowDeletion('leads', deleteLead);
  const form = useForm<LeadValues>({
    defaultValues: lead ? buildLeadValues(lead) : buildNewLeadValues(membership.id, customer),
  });
  const { control } = form;
  const nameLimits = { maxLength: MAX_NAME_LENGTH, blankMessage: t('leads.blankName') };

  async function saveLead(
    values: LeadValues,
    changes: Partial<LeadValues>
  ): Promise<NavigationAction | undefined> {
    const row = await (lead ? updateLead(api, lead.id, changes) : createLeadOnce(api, values));
    mergeRows(store, 'leads', [row]);
    return lead ? undefined : StackActions.replace('Lead', { leadId: row.id });
  }

  return (
    <FormLayout
      title={t(lead ? 'leads.edit' : 'leads.new')}
      form={form}
      onSave={saveLead}
      deletion={
        lead && {
          label: t('leads.deletion.label'),
          run: () => confirmDeletion(lead.id),
          closeAction: CLOSE_EDITOR_AND_LEAD,
        }
      }
    >
      {customer && <DuplicateNotice customerId={customer.id} />}
      <FormTextField
        {...CONTACT_INPUTS.name}
        autoFocus={!lead && !customer}
        control={control}
        name="name"
        label={t('customers.fields.name')}
        rules={{ validate: name => validateText(name, nameLimits, t) }}
        onNext={() => form.setFocus('phone')}
      />
      <FormTextField
        {...CONTACT_INPUTS.phone}
        control={control}
        name="phone"
        label={t('customers.fields.phone')}
        placeholder={t('forms.optional')}
        onNext={() => form.setFocus('email')}
      />
      <FormTextField
        {...CONTACT_INPUTS.email}
        control={control}
        name="email"
        label={t('customers.fields.email')}
        placeholder={t('forms.optional')}
        rules={{ validate: email => validateOptionalEmail(email, t) }}
        onNext={() => form.setFocus('value')}
      />
      <FormTextField
        control={control}
        name="value"
        inputMode="decimal"
        enterKeyHint="done"
        label={t('leads.fields.value', { currency: membership.org_currency })}
        placeholder={t('forms.optional')}
      />
      <Controller
        control={control}
        name="stage"
        render={({ field }) => (
          <ChipField
            label={t('leads.fields.stage')}
            value={field.value}
            options={LEAD_STAGES}
            getLabel={stage => t(`leads.stages.${stage}`)}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="source"
        render={({ field }) => (
          <ChipField
            label={t('leads.fields.source')}
            value={field.value}
            options={LEAD_SOURCES}
            getLabel={source => t(`leads.sources.${source}`)}
            onChange={field.onChange}
          />
        )}
      />
      <MemberField control={control} name="owner_id" label={t('leads.fields.owner')} />
      <Controller
        control={control}
        name="customer_id"
        render={({ field }) => (
          <CustomerField
            customerId={field.value}
            initialName={lead?.customer_name}
            onChange={field.onChange}
          />
        )}
      />
    </FormLayout>
  );
}

function DuplicateNotice({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation();
  return useCustomerLeads(customerId).hasOpenLead && <Notice text={t('leads.duplicate')} />;
}
