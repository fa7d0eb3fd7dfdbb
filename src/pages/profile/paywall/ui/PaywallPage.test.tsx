import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { completePendingPayment, fakeBilling, writeStoreOutcome } from '@dev/billing';
import { PAID_RECEIPT_PREFIX } from '@dev/billing/fakeStoreState';
import { createMemoryServer, MemoryServerError } from '@dev/memory-server';
import { renderApp } from '@test/renderApp';
import type { PaidPurchase } from '@/shared/platform';

const PAYWALL = { name: 'Paywall' } as const;
/** Its locked action opens a dialog with the button "Create". */
const GATED_PAGE = { name: 'NewRoute' } as const;
const LOCKED_ACTION = 'Write a roadbook';
const FUTURE_TIME = '2099-04-17T10:00:00.000Z';

const pressText = async (text: string) => fireEvent.press(await screen.findByText(text));

async function pressSubscribe() {
  await screen.findByText('€29.99');
  await pressText('Subscribe');
}

function createPaidPurchase(): PaidPurchase {
  const receipt = `${PAID_RECEIPT_PREFIX}1`;
  return { status: 'paid', store: 'google_play', receipt, finishPurchase: jest.fn() };
}

function createRefusingServer(status: number, code: string) {
  const server = createMemoryServer();
  server.handlers['POST /subscription/verify'] = () => {
    throw new MemoryServerError(status, code);
  };
  return server;
}

describe('the premium gate', () => {
  it('runs the locked action after a purchase', async () => {
    await renderApp({ page: GATED_PAGE });
    await pressText(LOCKED_ACTION);

    await pressSubscribe();

    expect(await screen.findByText('Create')).toBeOnTheScreen();
  });

  it('does not run the action when the rider closes the paywall', async () => {
    await renderApp({ page: GATED_PAGE });
    await pressText(LOCKED_ACTION);

    fireEvent.press(await screen.findByLabelText('Close'));

    await screen.findByText(LOCKED_ACTION);
    expect(screen.queryByText('Create')).not.toBeOnTheScreen();
  });

  it('is open offline for a premium rider', async () => {
    const server = createMemoryServer({ premiumUntil: FUTURE_TIME });
    server.isOnline = false;
    await renderApp({ server, page: GATED_PAGE });

    await pressText(LOCKED_ACTION);

    expect(await screen.findByText('Create')).toBeOnTheScreen();
  });
});

describe('the paywall', () => {
  it('shows a subscriber the end of the paid period', async () => {
    await renderApp({ server: createMemoryServer({ premiumUntil: FUTURE_TIME }), page: PAYWALL });

    expect(await screen.findByText(/Paid until 17 April 2099/)).toBeOnTheScreen();
    expect(screen.queryByText('Subscribe')).not.toBeOnTheScreen();
  });

  it('loads the price on Retry after the store was unavailable', async () => {
    await writeStoreOutcome('unavailable');
    await renderApp({ page: PAYWALL });
    await screen.findByText(/The store is not available/);
    await writeStoreOutcome('succeed');

    await pressText('Retry');

    expect(await screen.findByText('€29.99')).toBeOnTheScreen();
  });

  it('grants nothing for a refused purchase', async () => {
    await writeStoreOutcome('refuse');
    const { server } = await renderApp({ page: PAYWALL });

    await pressSubscribe();

    expect(await screen.findByText(/did not complete the purchase/)).toBeOnTheScreen();
    expect(server.records.user.premiumUntil).toBeNull();
  });

  it('grants a pending purchase only when it is paid', async () => {
    await writeStoreOutcome('pending');
    const { server } = await renderApp({ page: PAYWALL });
    await pressSubscribe();
    await screen.findByText(/Waiting for your payment/);
    expect(server.records.user.premiumUntil).toBeNull();

    await completePendingPayment();

    expect(await screen.findByText('Premium is unlocked')).toBeOnTheScreen();
  });

  it('starts no payment while the server is unreachable', async () => {
    const { server } = await renderApp({ page: PAYWALL });
    server.isOnline = false;

    await pressSubscribe();

    expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
    expect(await fakeBilling.getSubscriptionStatus()).toEqual({ status: 'none' });
  });

  it('leaves a purchase unfinished when its verification fails', async () => {
    const purchase = createPaidPurchase();
    const billing = { ...fakeBilling, purchaseSubscription: async () => purchase };
    const server = createRefusingServer(503, 'store_unavailable');
    await renderApp({ server, page: PAYWALL, services: { billing } });

    await pressSubscribe();

    expect(await screen.findByText(/could not confirm it yet/)).toBeOnTheScreen();
    expect(purchase.finishPurchase).not.toHaveBeenCalled();
  });

  it('explains that a purchase belongs to another account', async () => {
    const server = createRefusingServer(409, 'purchase_of_other_account');
    await fakeBilling.purchaseSubscription(server.records.user.id);
    await renderApp({ server, page: PAYWALL });

    await pressText('Restore purchase');

    expect(await screen.findByText(/belongs to another Dustbook account/)).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await renderApp({ page: PAYWALL });

    await pressText('Restore purchase');

    expect(await screen.findByText(/no subscription to restore/)).toBeOnTheScreen();
  });
});

it('verifies and finishes an unfinished purchase at launch', async () => {
  const purchase = createPaidPurchase();
  const billing = { ...fakeBilling, getSubscriptionStatus: async () => purchase };

  const { server } = await renderApp({ services: { billing } });

  await waitFor(() => expect(purchase.finishPurchase).toHaveBeenCalledTimes(1));
  expect(server.records.user.premiumUntil).not.toBeNull();
});
