/* The values are those of the app's design tokens. */
@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('inter-latin-wght-normal.woff2') format('woff2');
}

:root {
  --accent: #d43f0d;
  --on-accent: #ffffff;
  --accent-tint: #ffede5;
  --on-accent-tint: #b23408;
  --background: #ffffff;
  --surface: #ffffff;
  --muted-surface: #f4f4f4;
  --hero: #1e1e1e;
  --on-hero: #ffffff;
  --text: #222222;
  --secondary-text: #6a6a6a;
  --divider: #ededed;
  --control-border: #dddddd;
  --success: #0b6e63;
  --success-tint: #e4f5f1;
  --warning: #7a4b00;
  --warning-tint: #fff4d6;
  --danger: #c8102e;
}

@media (prefers-color-scheme: dark) {
  :root {
    --accent: #ff7a47;
    --on-accent: #121212;
    --accent-tint: #3a1d12;
    --on-accent-tint: #ffb08f;
    --background: #121212;
    --surface: #1e1e1e;
    --muted-surface: #2a2a2a;
    --text: #f5f5f5;
    --secondary-text: #a3a3a3;
    --divider: #2e2e2e;
    --control-border: #444444;
    --success: #5fd4c4;
    --success-tint: #10302c;
    --warning: #ffd479;
    --warning-tint: #3a2c08;
    --danger: #ff6b7d;
  }
}
