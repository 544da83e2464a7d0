import { clearComposer, countUnsentMessages, selectComposer, updateComposer } from './composers';
import { createOrganizationStore } from './store';

it('refers to its photo in every update while its text is cleared', () => {
  const store = createOrganizationStore();
  const photo = { fileName: 'photo.jpg', width: 4, height: 3 };
  updateComposer(store, 'id', { text: 'Hola', photo });
  const observedPhotos = [];
  store.subscribe(state => observedPhotos.push(selectComposer(state, 'id').photo));

  clearComposer(store, 'id', 'Hola');

  expect(observedPhotos).toEqual([photo]);
});

it('keeps text that was typed after the submitted text', () => {
  const store = createOrganizationStore();
  updateComposer(store, 'id', { text: 'HolaNext' });

  clearComposer(store, 'id', 'Hola');

  expect(selectComposer(store.getState(), 'id').text).toBe('Next');
});

it.each([
  ['/', 0],
  ['/hours', 1],
])('counts the composer text %j as %i unsent messages', (text, expected) => {
  const store = createOrganizationStore();

  updateComposer(store, 'id', { text });

  expect(countUnsentMessages(store.getState())).toBe(expected);
});
