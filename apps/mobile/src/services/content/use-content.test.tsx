import { act, renderHook, waitFor } from '@testing-library/react-native';
import { DependenciesContext } from '../../ports/dependencies';
import { useContent } from './use-content';

function renderContent(overrides) {
  const bundledContent = {
    getCachedJson: () => undefined,
    readJson: async (path) => `content of ${path}`,
    ...overrides,
  };
  const dependencies = { bundledContent };
  return renderHook((path) => useContent(path), {
    initialProps: 'a',
    wrapper: ({ children }) => (
      <DependenciesContext value={dependencies}>{children}</DependenciesContext>
    ),
  });
}

it('returns cached content in the first render', () => {
  const { result } = renderContent({ getCachedJson: () => 'cached' });

  expect(result.current).toEqual({ status: 'ready', value: 'cached' });
});

it('does not return the previous content while another path loads', async () => {
  const { result, rerender } = renderContent();
  await waitFor(() => expect(result.current.value).toBe('content of a'));

  rerender('b');

  expect(result.current).toEqual({ status: 'loading' });
  await waitFor(() => expect(result.current.value).toBe('content of b'));
});

it('reads again when a failure is retried', async () => {
  const readJson = jest.fn().mockRejectedValueOnce(new Error('ENOSPC')).mockResolvedValue('text');
  const { result } = renderContent({ readJson });
  await waitFor(() => expect(result.current.status).toBe('failed'));

  act(() => result.current.retry());

  await waitFor(() => expect(result.current.value).toBe('text'));
});
