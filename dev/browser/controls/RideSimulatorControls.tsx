import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { LocationAccess } from '@/shared/platform';
import { rideSimulator, simulatorSettings } from '../../location';

const ACCESS_OPTIONS: { access: LocationAccess; label: string }[] = [
  { access: 'granted', label: 'Granted' },
  { access: 'denied', label: 'Denied' },
  { access: 'approximate', label: 'Approximate' },
  { access: 'services_off', label: 'Location off' },
];

interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

function Slider({ label, onChange, ...inputProps }: SliderProps): ReactElement {
  return (
    <label>
      {label}
      <input
        type="range"
        {...inputProps}
        onChange={({ target }) => onChange(target.valueAsNumber)}
      />
    </label>
  );
}

export default function RideSimulatorControls(): ReactElement {
  const { isMoving, hasSignal, speedKmh, offsetM, timeFactor, access } =
    useStore(simulatorSettings);
  const { updateSettings } = rideSimulator;
  return (
    <>
      <h2>Simulated GPS</h2>
      <button onClick={() => updateSettings({ isMoving: !isMoving })}>
        {isMoving ? 'Stop' : 'Play'}
      </button>
      <button onClick={() => updateSettings({ hasSignal: !hasSignal })}>
        {hasSignal ? 'Lose signal' : 'Restore signal'}
      </button>
      <Slider
        label={`Speed ${speedKmh} km/h`}
        value={speedKmh}
        min={3}
        max={160}
        onChange={(value) => updateSettings({ speedKmh: value })}
      />
      <Slider
        label={`Sideways ${offsetM} m`}
        value={offsetM}
        min={0}
        max={200}
        onChange={(value) => updateSettings({ offsetM: value })}
      />
      <Slider
        label={`Time × ${timeFactor}`}
        value={timeFactor}
        min={1}
        max={60}
        onChange={(value) => updateSettings({ timeFactor: value })}
      />
      <label>
        Permission
        <select
          value={access}
          onChange={({ target }) =>
            updateSettings({ access: ACCESS_OPTIONS[target.selectedIndex].access })
          }
        >
          {ACCESS_OPTIONS.map((option) => (
            <option key={option.access} value={option.access}>
              {option.label}
            </option>
          ))}
        </select>
      </label>
    </>
  );
}
