import { act, renderHook, waitFor } from '@testing-library/react-native';
import { LibraryContext, useLayouts, usePlanEntries, usePlans } from '@/storage/hooks';
import { openLibrary } from '@/storage/open-library';
import { onStatement } from '../storage/expo-sqlite';
import { otherYard, plan, shuttle, yard } from '../storage/samples';
import { seed } from '../support/jest/app';

async function renderWithLibrary(useHook) {
  const library = await openLibrary();
  const renders = [];
  const wrapper = ({ children }) => <LibraryContext value={library}>{children}</LibraryContext>;
  await renderHook(() => renders.push(useHook()), { wrapper });
  return { library, renders };
}

test('plans load on demand, and a move renders only what shows that plan', async () => {
  const other = otherYard('other');
  await seed(yard, other);
  const { library, renders } = await renderWithLibrary(function useScreen() {
    return [usePlans(['plan', 'missing']), usePlanEntries('other'), useLayouts()];
  });
  expect(renders[0][0]).toBeUndefined();
  await waitFor(() => expect(renders.at(-1)[0]).toEqual([plan]));
  const [count, before] = [renders.length, renders.at(-1)];

  await act(() => library.savePlan(shuttle(other.plans[0])));
  expect(renders).toHaveLength(count);
  await act(() => library.savePlan(shuttle(plan)));
  await act(() => library.flush());
  expect(renders).toHaveLength(count + 1);
  expect(renders.at(-1)[0]).toEqual([shuttle(plan)]);
  expect(renders.at(-1)[1]).toBe(before[1]);
  expect(renders.at(-1)[2]).toBe(before[2]);
});

test('a failed load throws in render', async () => {
  await seed(yard);
  onStatement((sql, [collection]) => {
    if (collection === 'targets-0' && sql.includes('id IN')) throw new Error('I/O');
  });
  const { renders } = await renderWithLibrary(function useCaught() {
    try {
      return usePlans(['plan']);
    } catch (error) {
      return error.message;
    }
  });
  await waitFor(() => expect(renders.at(-1)).toBe('I/O'));
});
