import type { ReactNode } from 'react';

import { fetchCustomer } from '../api/customers';
import { CustomerForm } from '../customers/CustomerForm';
import type { ScreenProps } from '../routes/routes';
import { RowScreen } from '../session/RowScreen';

export function CustomerEditorScreen({ route }: ScreenProps<'CustomerEditor'>): ReactNode {
  return (
    <RowScreen resource="customers" id={route.params.customerId} fetchRow={fetchCustomer}>
      {customer => <CustomerForm customer={customer} />}
    </RowScreen>
  );
}
