import { act, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '../../src/App';
import { buildConversation, buildMessage } from './builders';
import { buildCustomer, saveEditableRow } from './customerRecords';
import { advanceTime, type Environment } from './environment';

export const user = userEvent.setup();

/** Runs `change`, then the renders, promises and timers that follow from it. */
export async function applyChange(change: () => unknown, durationMs = 50) {
  await act(async () => void change());
  await act(() => advanceTime(durationMs));
}

export async function renderApp({ account, device, push }: Environment) {
  render(<App account={account} device={device} push={push} />);
  await applyChange(() => undefined);
}

/** Renders the app, and opens the thread of a new conversation that has one customer message. */
export async function renderThread(environment: Environment, fields = {}) {
  const conversation = environment.server.saveRow('conversations', buildConversation(fields));
  environment.server.saveRow('messages', buildMessage({ conversation_id: conversation.id }));
  await renderApp(environment);
  await pressElement(screen.getByText(conversation.customer_name));
  return conversation;
}

export async function pressElement(element) {
  await user.press(element);
  await applyChange(() => undefined);
}

export function pressButton(name: string | RegExp) {
  return pressElement(screen.getByRole('button', { name }));
}

export function selectOption(name: string | RegExp) {
  return pressElement(screen.getByRole('radio', { name }));
}

export function fillField(label: string, text: string) {
  return user.paste(screen.getByLabelText(label), text);
}

/** Opens the thread of a new customer. */
export async function renderCustomerThread(
  environment: Environment,
  customerFields = {},
  conversationFields = {}
) {
  const customer = saveEditableRow(environment.server, 'customers', buildCustomer(customerFields));
  const conversation = await renderThread(environment, {
    customer_id: customer.id,
    ...conversationFields,
  });
  return { customer, conversation };
}

export function selectTab(name: string | RegExp) {
  return pressElement(screen.getByRole('tab', { name }));
}
