form {
  display: grid;
  gap: 16px;
}

input,
button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;
}

label {
  display: block;
  margin-bottom: 8px;
  font-weight: 600;
}

.control {
  display: flex;
  border: 1px solid var(--control-border);
  border-radius: 12px;
  background: var(--surface);
}

.control:focus-within {
  --control-border: var(--text);
  box-shadow: 0 0 0 1px var(--control-border);
}

.control:has([aria-invalid='true']) {
  --control-border: var(--danger);
}

/* Safari zooms in on a focused field whose text is smaller than 16px. */
.control input {
  flex: 1;
  width: 0;
  min-height: 50px;
  padding: 0 16px;
  border-radius: 12px;
  outline: none;
  font-size: 1rem;
}

.control button {
  min-width: 68px;
  border-radius: 12px;
  font-size: 0.8125rem;
  font-weight: 600;
}

.hint,
.field-error {
  color: var(--secondary-text);
  font-size: 0.8125rem;
}

.field-error {
  color: var(--danger);
  font-weight: 500;
}

.field p:not(:empty) {
  margin-top: 8px;
}

.button {
  position: relative;
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 8px 16px;
  border-radius: 12px;
  font-size: 1rem;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}

.primary {
  background: var(--accent);
  color: var(--on-accent);
}

.destructive {
  background: var(--danger);
  color: var(--on-accent);
}

.outlined {
  border: 1px solid var(--control-border);
  color: var(--text);
}

.field + .button {
  margin-top: 8px;
}

.text-link {
  justify-self: start;
  margin: -12px 0 -8px;
  font-weight: 600;
  line-height: 48px;
  text-decoration: none;
}

.button:disabled {
  color: transparent;
}

.button:disabled::after {
  content: '';
  position: absolute;
  width: 18px;
  height: 18px;
  border: 2px solid var(--on-accent);
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}
