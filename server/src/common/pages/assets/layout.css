* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 480px;
  min-height: 100dvh;
  margin: 0 auto;
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  text-wrap: pretty;
  -webkit-tap-highlight-color: transparent;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
  padding: 20px 16px 8px;
}

h1 {
  font-size: 1.625rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

h2 {
  margin-bottom: 4px;
  font-size: 1.0625rem;
}

ul {
  display: grid;
  gap: 4px;
  padding-left: 20px;
}

address {
  font-style: normal;
  white-space: pre-line;
}

a {
  color: var(--on-accent-tint);
}

a:active,
button:active {
  opacity: 0.7;
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  padding-bottom: 12px;
}

footer a {
  padding: 0 12px;
  color: var(--secondary-text);
  font-size: 0.8125rem;
  line-height: 48px;
  text-decoration: none;
}

.summary {
  margin-top: -8px;
  color: var(--secondary-text);
}

.app-bar {
  display: flex;
  align-items: center;
  min-height: 64px;
  padding: 0 16px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 1.1875rem;
  font-weight: 700;
  letter-spacing: -0.02em;
}

.hero {
  height: 228px;
  padding: 16px 16px 40px;
  overflow: hidden;
  background: var(--hero);
  color: var(--on-hero);
}

.hero + main {
  position: relative;
  margin-top: -24px;
  border-radius: 24px 24px 0 0;
  background: var(--background);
  box-shadow: 0 -16px 20px -8px rgb(0 0 0 / 40%);
}

.hero-image {
  width: 104%;
  margin: 28px 0 0 20px;
  transform: rotate(-6deg);
}

@media (max-height: 680px) {
  .hero {
    height: auto;
  }
  .hero-image {
    display: none;
  }
}

.icon {
  flex: none;
  width: 24px;
  height: 24px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.icon-button,
.badge {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: 50%;
}

.icon-button {
  margin-left: -12px;
  color: var(--text);
}

.accent {
  background: var(--accent-tint);
  color: var(--on-accent-tint);
}

.success {
  background: var(--success-tint);
  color: var(--success);
}

.warning {
  background: var(--warning-tint);
  color: var(--warning);
}

.notice {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px;
  border-radius: 12px;
  font-size: 0.8125rem;
}

.card {
  padding: 16px;
  border: 1px solid var(--divider);
  border-radius: 16px;
  background: var(--surface);
}

a.card {
  display: grid;
  grid-template-columns: auto 1fr auto;
  align-items: center;
  gap: 12px;
  color: var(--text);
  text-decoration: none;
}

.recovery-code {
  padding: 20px 8px;
  border-radius: 16px;
  background: var(--muted-surface);
  text-align: center;
}

.recovery-code code {
  display: block;
  margin-top: 4px;
  font:
    700 min(1.375rem, 5.4vw)/1.4 ui-monospace,
    monospace;
  -webkit-user-select: all;
  user-select: all;
}
