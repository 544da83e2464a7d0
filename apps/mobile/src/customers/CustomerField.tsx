import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCustomerName } from '../rules/customerName';
import { formatPhone } from '../rules/phoneFormat';
import { SEARCH_DEBOUNCE_MS } from '../rules/searchQuery';
import { ListPlaceholder } from '../session/PagedListView';
import { usePagedList } from '../session/usePagedList';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { PickerField } from '../ui/PickerField';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useDebouncedValue } from '../ui/useDebouncedValue';
import { defineCustomerList } from './customerLists';
import { useLinkedCustomerName } from './useLinkedCustomerName';

interface SelectionProps {
  customerId: string | null;
  onChange: (customerId: string | null) => void;
}

interface CustomerFieldProps extends SelectionProps {
  /** The initial customer's name, for when the store does not hold that customer. */
  initialName?: string | null;
}

export function CustomerField({
  customerId,
  initialName,
  onChange,
}: CustomerFieldProps): ReactNode {
  const { t } = useTranslation();
  const name = useLinkedCustomerName(customerId, initialName);
  const [isOpen, setIsOpen] = useState(false);

  function selectCustomer(id: string | null): void {
    setIsOpen(false);
    onChange(id);
  }

  return (
    <PickerField
      label={t('customers.label')}
      icon="account-outline"
      valueText={name ?? t('customers.none')}
      isEmpty={name === null}
      onPress={() => setIsOpen(true)}
    >
      {isOpen && (
        <Sheet isFullHeight title={t('customers.label')} onClose={() => setIsOpen(false)}>
          <CustomerChoices customerId={customerId} onChange={selectCustomer} />
        </Sheet>
      )}
    </PickerField>
  );
}

function CustomerChoices({ customerId, onChange }: SelectionProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim(), SEARCH_DEBOUNCE_MS);
  const list = usePagedList(useMemo(() => defineCustomerList(query), [query]));
  const emptyState = (
    <EmptyState
      icon="account-search-outline"
      title={t('customers.picker.empty.title')}
      message={t(query ? 'customers.picker.empty.noMatch' : 'customers.picker.empty.message')}
    />
  );

  return (
    <>
      <SearchField label={t('customers.search')} value={text} onChangeText={setText} />
      {customerId !== null && query === '' && (
        <Card>
          <ListRow
            icon="link-off"
            title={t('customers.none')}
            isSelected={false}
            onPress={() => onChange(null)}
          />
        </Card>
      )}
      {list.rows.length === 0 ? (
        <ListPlaceholder list={list} emptyState={emptyState} />
      ) : (
        <Card>
          {list.rows.map(({ id, name, phone, email }) => (
            <ListRow
              key={id}
              avatar={<Avatar name={name} size={36} />}
              title={formatCustomerName(name, phone, t)}
              subtitle={phone ? formatPhone(phone) : (email ?? undefined)}
              isSelected={id === customerId}
              onPress={() => onChange(id)}
            />
          ))}
        </Card>
      )}
      {list.hasMore && (
        <Text variant="detail" color="textSubtle">
          {t('customers.picker.more')}
        </Text>
      )}
    </>
  );
}
