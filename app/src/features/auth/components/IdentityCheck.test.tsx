import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { queryClient, rememberMe } from '@/shared/api';
import { checkIdentity, finishIdentityCheck } from '@/shared/api/identity-check';
import { Sheet } from '@/shared/components/layout';
import { requestCode } from '../api/auth-api';
import { IdentityCheck } from './IdentityCheck';

jest.mock('../api/auth-api');
jest.useFakeTimers();

const EMAIL = 'ana@example.pt';

function TestApp({ isSheetOpen }: { isSheetOpen: boolean }) {
  return (
    <QueryClientProvider client={queryClient}>
      <IdentityCheck>
        {isSheetOpen && <Sheet title="Delete your account?" onClose={jest.fn()} />}
      </IdentityCheck>
    </QueryClientProvider>
  );
}

/** Runs `update`, then the effects and requests that it causes. */
async function applyUpdate(update: () => unknown) {
  act(() => void update());
  await act(() => jest.advanceTimersByTimeAsync(0));
}

beforeEach(() => {
  jest.mocked(requestCode).mockClear();
  rememberMe({ email: EMAIL });
});

afterEach(() => applyUpdate(() => finishIdentityCheck(false)));

test('an identity check requests one code, even if the sheet beneath it closes', async () => {
  render(<TestApp isSheetOpen={false} />);
  await applyUpdate(() => screen.rerender(<TestApp isSheetOpen />));
  await applyUpdate(checkIdentity);

  await applyUpdate(() => screen.rerender(<TestApp isSheetOpen={false} />));

  expect(screen.getByLabelText('Code')).toBeOnTheScreen();
  expect(jest.mocked(requestCode).mock.calls).toEqual([[EMAIL]]);
});

test('the next identity check requests a new code', async () => {
  render(<TestApp isSheetOpen={false} />);
  await applyUpdate(checkIdentity);
  await applyUpdate(() => finishIdentityCheck(false));

  await applyUpdate(checkIdentity);

  expect(requestCode).toHaveBeenCalledTimes(2);
});
