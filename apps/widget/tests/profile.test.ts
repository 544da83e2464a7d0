import { screen } from '@testing-library/preact';
import { expect, it } from 'vitest';

import {
  clickButton,
  fillField,
  page,
  renderChat,
  server,
  setNetworkAvailable,
} from './renderChat';

function submitEmail(email: string) {
  renderChat();
  clickButton('Your details');
  fillField('E-mail', email);
  clickButton('Save');
}

it('saves only the fields that changed', async () => {
  page.storage.profile = { name: 'Nara', email: '', phone: '' };

  submitEmail('nara@example.com');

  await expect
    .poll(() => server.listRequestData('PATCH profile'))
    .toEqual([{ email: 'nara@example.com' }]);
});

it('moves focus to the first invalid field', async () => {
  const error = { fields: { phone: ['Invalid.'], email: ['Invalid.'] } };
  server.interceptRequest = route =>
    route === 'PATCH profile' ? Response.json(error, { status: 400 }) : undefined;

  submitEmail('nara@');

  await expect.poll(() => document.activeElement).toBe(screen.getByLabelText('E-mail'));
});

it('keeps the typed values when the save fails', async () => {
  setNetworkAvailable(false);

  submitEmail('nara@example.com');

  await screen.findByText(/could not be saved/);
  expect(screen.getByLabelText('E-mail')).toHaveProperty('value', 'nara@example.com');
});
