import { act, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { renderComponent } from '../../../test/render-app';
import { useBookmark, useBookmarks } from './use-bookmarks';

async function renderBookmarks() {
  const hooks = {};
  function HookConsumer() {
    const values = {
      verse: useBookmark('verse', 'quran:2:255'),
      topic: useBookmark('topic', 'wudu'),
      verseBookmarks: useBookmarks('verse'),
    };
    useEffect(() => void Object.assign(hooks, values));
    return null;
  }
  await renderComponent(<HookConsumer />);
  return hooks;
}

it('lists only the bookmarks of one type', async () => {
  const hooks = await renderBookmarks();

  await act(() => hooks.topic.saveNote('A topic'));
  await act(() => hooks.verse.saveNote(' Learn this '));

  await waitFor(() => expect(hooks.verseBookmarks).toMatchObject([{ note: 'Learn this' }]));
});

it('keeps the bookmark when its note is cleared', async () => {
  const hooks = await renderBookmarks();
  await act(() => hooks.verse.saveNote('Learn this'));

  await act(() => hooks.verse.saveNote('  '));

  await waitFor(() =>
    expect(hooks.verse.bookmark).toEqual({
      type: 'verse',
      targetId: 'quran:2:255',
      createdAt: expect.any(String),
    }),
  );
});

it('removes an existing bookmark on toggle', async () => {
  const hooks = await renderBookmarks();
  await act(async () => hooks.verse.toggleBookmark());
  await waitFor(() => expect(hooks.verse.bookmark).toBeTruthy());

  await act(async () => hooks.verse.toggleBookmark());

  await waitFor(() => expect(hooks.verse.bookmark).toBeNull());
});
