import { useEffect, useState, type ReactElement } from 'react';
import { sendRequest } from '@/shared/api';
import { completePendingPayment, readStoreOutcome, writeStoreOutcome } from '../../billing';
import { storeOutcomeSchema, type StoreOutcome } from '../../billing/fakeStoreState';

const OUTCOME_LABELS: Record<StoreOutcome, string> = {
  succeed: 'Succeeds',
  cancel: 'Is cancelled',
  refuse: 'Is refused',
  pending: 'Stays pending',
  unavailable: 'Store unavailable',
};

async function expirePremium(): Promise<void> {
  await sendRequest('/dev/subscription/expiry', { method: 'POST' });
  window.location.reload();
}

export default function StoreControls(): ReactElement {
  const [outcome, setOutcome] = useState<StoreOutcome>('succeed');
  useEffect(() => void readStoreOutcome().then(setOutcome), []);

  function selectOutcome(value: string): void {
    const selectedOutcome = storeOutcomeSchema.parse(value);
    setOutcome(selectedOutcome);
    void writeStoreOutcome(selectedOutcome);
  }

  return (
    <>
      <h2>App store</h2>
      <label>
        Next purchase
        <select value={outcome} onChange={(event) => selectOutcome(event.target.value)}>
          {storeOutcomeSchema.options.map((value) => (
            <option key={value} value={value}>
              {OUTCOME_LABELS[value]}
            </option>
          ))}
        </select>
      </label>
      <button onClick={completePendingPayment}>Complete pending payment</button>
      <button onClick={expirePremium}>Expire Premium</button>
    </>
  );
}
